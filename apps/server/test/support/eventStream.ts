import { onTestFinished, vi } from 'vitest';

/** Opens `GET /events` for the length of the test, and answers once its first heartbeat has come. */
export const openEventStream = async (url: string, token: string) => {
  const abort = new AbortController();
  onTestFinished(() => abort.abort());
  const response = await fetch(`${url}/events`, {
    headers: { authorization: `Bearer ${token}` },
    signal: abort.signal,
  });
  const stream = {
    headers: response.headers,
    text: '',
    ended: false,
    hints: () => [...stream.text.matchAll(/(?<=\n\n)data: (.*)\n\n/g)].map(([, data]) => JSON.parse(data!)),
  };
  void response
    .body!.pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: (text) => void (stream.text += text) }))
    .then(
      () => (stream.ended = true),
      () => {},
    );
  await vi.waitUntil(() => stream.text, 30_000);
  return stream;
};
