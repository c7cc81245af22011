import type { Provider, ProviderCredential } from '@kkachi/api';

/** What `provider`'s library would hand the app once `name` had signed in there. Any name will do. */
export const fetchTestCredential = async (
  devUrl: string,
  provider: Provider,
  name: string,
): Promise<ProviderCredential> => {
  const response = await fetch(`${devUrl}/providers/logins`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ provider, name }),
  });
  if (!response.ok) throw new Error(`No test login for "${name}": ${await response.text()}`);
  return (await response.json()) as ProviderCredential;
};
