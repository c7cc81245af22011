import type { ServerResponse } from 'node:http';

import { ApiError, HEARTBEAT_INTERVAL_MS } from '@kkachi/api';
import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Session } from '../accounts/sessions';
import type { Context } from '../context';
import { sessions } from '../db/schema/accounts';
import { subscriptions } from '../db/schema/boards';
import { createHintListener } from './hintListener';
import type { Envelope } from './publish';

type Stream = Session & { response: ServerResponse };
export type EventStreams = {
  open: (session: Session, response: ServerResponse) => Promise<void>;
  close: () => Promise<void>;
};

const HEARTBEAT = 'event: heartbeat\ndata: {}\n\n';
const STREAM_HEADERS = {
  'content-type': 'text/event-stream',
  // Compression, ours or a proxy's, and nginx's buffering would each delay events.
  'cache-control': 'no-store, no-transform',
  'x-accel-buffering': 'no',
  connection: 'close',
};
const MAX_STREAMS_PER_ACCOUNT = 16;
const MAX_UNSENT_BYTES = 256 * 1024;

/** Whenever a hint may have been missed, the streams end: an app that reconnects asks what changed. */
export const createEventStreams = (context: Context): EventStreams => {
  const { db } = context;
  const streamsByUser = new Map<string, Stream[]>();
  let closed = false;

  const getStreams = (userIds: Iterable<string>): Stream[] => [...userIds].flatMap((id) => streamsByUser.get(id) ?? []);

  const endStream = (stream: Stream): void => {
    const others = getStreams([stream.userId]).filter((other) => other !== stream);
    if (others.length > 0) streamsByUser.set(stream.userId, others);
    else streamsByUser.delete(stream.userId);
    stream.response.end();
  };

  const sendEvent = (streams: Stream[], event: string): void => {
    for (const { response } of streams) {
      if (response.writableLength > MAX_UNSENT_BYTES) response.destroy();
      else response.write(event);
    }
  };

  const listConnectedFollowers = async (boardId: string): Promise<string[]> => {
    const rows = await db
      .select({ userId: subscriptions.userId })
      .from(subscriptions)
      .where(
        and(
          eq(subscriptions.boardId, boardId),
          sql`${subscriptions.userId} = any(${sql.param([...streamsByUser.keys()])})`,
        ),
      );
    return rows.map((row) => row.userId);
  };

  const endRevokedStreams = async (streams: Stream[]): Promise<void> => {
    const sessionIds = streams.map((stream) => stream.sessionId);
    const validSessions = await db.select({ id: sessions.id }).from(sessions).where(inArray(sessions.id, sessionIds));
    streams.filter((stream) => !validSessions.some(({ id }) => id === stream.sessionId)).forEach(endStream);
  };

  const deliverHint = async ({ userIds = [], hint }: Envelope): Promise<void> => {
    if (streamsByUser.size === 0) return;
    const streams = getStreams(hint.type === 'posts' ? await listConnectedFollowers(hint.boardId) : userIds);
    sendEvent(streams, `data: ${JSON.stringify(hint)}\n\n`);
    if (hint.type === 'sessions' && streams.length > 0) await endRevokedStreams(streams);
  };

  const listener = createHintListener(context, {
    onEnvelope: deliverHint,
    onDisconnect: () => getStreams(streamsByUser.keys()).forEach(endStream),
  });
  const heartbeatTimer = setInterval(
    () => sendEvent(getStreams(streamsByUser.keys()), HEARTBEAT),
    HEARTBEAT_INTERVAL_MS,
  ).unref();

  return {
    open: async (session, response) => {
      if (!closed) await listener.listen();
      if (closed) throw new ApiError(503, 'unavailable', 'The server is stopping. Try again');
      if (response.destroyed) return;

      response.writeHead(200, STREAM_HEADERS);
      if (response.req.method === 'HEAD') return void response.end();

      const stream = { ...session, response };
      const earlierStreams = getStreams([session.userId]);
      streamsByUser.set(session.userId, [...earlierStreams, stream]);
      // The oldest stream is the most likely to be a dead connection.
      if (earlierStreams.length >= MAX_STREAMS_PER_ACCOUNT) endStream(earlierStreams[0]!);
      response.on('close', () => endStream(stream));
      response.write(HEARTBEAT);
      // A sign-out after authentication would have sent its hint before this stream was registered.
      await endRevokedStreams([stream]);
    },

    close: async () => {
      closed = true;
      clearInterval(heartbeatTimer);
      await listener.close();
    },
  };
};
