import { z } from 'zod';

export const errorReplySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/** A refusal: the server throws it to answer with it, and the client throws it on receiving one. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

/** Whether the API itself refused the request as invalid, so that sending it again cannot succeed. */
export const isPermanentRefusal = (error: unknown): boolean =>
  error instanceof ApiError && error.code !== 'unexpected_reply' && [400, 404].includes(error.status);
