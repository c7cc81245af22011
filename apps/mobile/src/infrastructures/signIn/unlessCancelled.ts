/** Null when the library rejects with one of `reasons`, as the error's code or as its message. */
export const unlessCancelled = <Result>(attempt: Promise<Result>, reasons: unknown[]): Promise<Result | null> =>
  attempt.catch((error: Error & { code?: string }) => {
    if (reasons.includes(error.code) || reasons.includes(error.message)) return null;
    throw error;
  });
