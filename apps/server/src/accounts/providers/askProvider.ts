import { parse } from 'lossless-json';

// Two calls in a row must fit inside the app's 15 seconds.
const TIMEOUT_MS = 5_000;

type ProviderRequest = { authorization?: string; form?: Record<string, string> };
export type ProviderAnswer = { status: number; body: unknown };

/** Numbers in the answer arrive as their digits, because Kakao's 64-bit ids would round. */
export const askProvider = async (url: string, { authorization, form }: ProviderRequest): Promise<ProviderAnswer> => {
  const response = await fetch(url, {
    method: form ? 'POST' : 'GET',
    headers: authorization ? { authorization } : {},
    body: form && new URLSearchParams(form),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const text = await response.text();
  return { status: response.status, body: text ? parse(text, null, String) : undefined };
};
