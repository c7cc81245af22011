/** Runs never overlap. Calls made during a run share one more run after it, so none acts on what it saw too early. */
export const oneAtATime = (run: () => Promise<void>): (() => Promise<void>) => {
  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | undefined;

  return () => {
    waiting ??= last.then(() => {
      waiting = undefined;
      return run();
    });
    last = waiting.catch(() => undefined);
    return waiting;
  };
};
