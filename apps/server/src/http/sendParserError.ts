import { maxHeaderSize, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';

import { ApiError } from '@kkachi/api';

const toApiError = ({ code }: NodeJS.ErrnoException): ApiError => {
  switch (code) {
    case 'HPE_INVALID_URL':
      return new ApiError(400, 'invalid_request', 'The URL must be percent-encoded');
    case 'HPE_HEADER_OVERFLOW':
      return new ApiError(431, 'too_large', `The URL and headers are over ${maxHeaderSize} bytes`);
    case 'ERR_HTTP_REQUEST_TIMEOUT':
      return new ApiError(408, 'invalid_request', 'The request timed out before it was complete');
    default:
      return new ApiError(400, 'invalid_request', `The request is not valid HTTP (${code})`);
  }
};

/** Handles `clientError`. These requests never reach Express, and Node's own reply to them has no body. */
export const sendParserError = (error: NodeJS.ErrnoException, socket: Duplex): void => {
  if (socket.writable) {
    const { status, code, message } = toApiError(error);
    const body = JSON.stringify({ error: { code, message } });
    const head = [
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
      'content-type: application/json; charset=utf-8',
      `content-length: ${Buffer.byteLength(body)}`,
      'connection: close',
    ];
    socket.write([...head, '', body].join('\r\n'));
  }
  socket.destroy();
};
