import { PANEL_PATH } from '../../panel/contract';

export const requestPanel = async <Reply>(
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  path: string,
  body?: object,
): Promise<Reply> => {
  const response = await fetch(PANEL_PATH + path, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  }).catch(() => {
    throw new Error('The dev server is not responding. Start npm run dev again.');
  });
  const reply = await response.json();
  if (!response.ok) throw new Error(reply.message);
  return reply;
};
