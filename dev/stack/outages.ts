import type { Request, RequestHandler } from 'express';

/** Cuts single browsers off, open event streams included. A browser is known by its User-Agent. */
export type Outages = { gate: RequestHandler; set: (userAgent: string, cut: boolean) => void };

export const createOutages = (): Outages => {
  const cutOff = new Set<string | undefined>();
  const open = new Set<Request>();
  const isCutOff = (request: Request): boolean => cutOff.has(request.get('user-agent'));

  return {
    gate: (request, response, next) => {
      if (isCutOff(request)) return void request.socket.destroy();
      open.add(request);
      response.once('close', () => open.delete(request));
      next();
    },
    set: (userAgent, cut) => {
      cutOff[cut ? 'add' : 'delete'](userAgent);
      for (const request of open) if (isCutOff(request)) request.socket.destroy();
    },
  };
};
