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
const MAX_STREAMS_PER_ACCOUNT = 16;
const MAX_UNSENT_BYTES = 256 * 1024;

/** Whenever a hint may have been missed, the streams end: an app that reconnects asks what changed. */
export const createEventStreams = (context: Context): EventStreams => {
  const { db } = context;
  const byUser = new Map<string, Stream[]>();
  let closed = false;

  const streamsOf = (userIds: Iterable<string>): Stream[] => [...userIds].flatMap((id) => byUser.get(id) ?? []);

  const end = (stream: Stream): void => {
    const others = streamsOf([stream.userId]).filter((other) => other !== stream);
    if (others.length > 0) byUser.set(stream.userId, others);
    else byUser.delete(stream.userId);
    stream.response.end();
  };

  const send = (streams: Stream[], event: string): void => {
    for (const { response } of streams) {
      if (response.writableLength > MAX_UNSENT_BYTES) response.destroy();
      else response.write(event);
    }
  };

  const connectedFollowers = async (boardId: string): Promise<string[]> => {
    const rows = await db
      .select({ userId: subscriptions.userId })
      .from(subscriptions)
      .where(
        and(eq(subscriptions.boardId, boardId), sql`${subscriptions.userId} = any(${sql.param([...byUser.keys()])})`),
      );
    return rows.map((row) => row.userId);
  };

  const endRevoked = async (streams: Stream[]): Promise<void> => {
    const sessionIds = streams.map((stream) => stream.sessionId);
    const live = await db.select({ id: sessions.id }).from(sessions).where(inArray(sessions.id, sessionIds));
    streams.filter((stream) => !live.some(({ id }) => id === stream.sessionId)).forEach(end);
  };

  const deliver = async ({ userIds = [], hint }: Envelope): Promise<void> => {
    if (byUser.size === 0) return;
    const streams = streamsOf(hint.type === 'posts' ? await connectedFollowers(hint.boardId) : userIds);
    send(streams, `data: ${JSON.stringify(hint)}\n\n`);
    if (hint.type === 'sessions' && streams.length > 0) await endRevoked(streams);
  };

  const listener = createHintListener(context, {
    onEnvelope: deliver,
    onLoss: () => streamsOf(byUser.keys()).forEach(end),
  });
  const heartbeats = setInterval(() => send(streamsOf(byUser.keys()), HEARTBEAT), HEARTBEAT_INTERVAL_MS).unref();

  return {
    open: async (session, response) => {
      if (!closed) await listener.listen();
      if (closed) throw new ApiError(503, 'unavailable', 'The server is stopping. Try again');
      if (response.destroyed) return;

      const stream = { ...session, response };
      const earlier = streamsOf([session.userId]);
      byUser.set(session.userId, [...earlier, stream]);
      // The oldest is most likely a phone that left without a word.
      if (earlier.length >= MAX_STREAMS_PER_ACCOUNT) end(earlier[0]!);
      response.on('close', () => end(stream));
      response.writeHead(200, {
        'content-type': 'text/event-stream',
        // Compression, ours or a proxy's, and nginx's buffer would each hold events back.
        'cache-control': 'no-store, no-transform',
        'x-accel-buffering': 'no',
        connection: 'close',
      });
      response.write(HEARTBEAT);
    },

    close: async () => {
      closed = true;
      clearInterval(heartbeats);
      await listener.close();
    },
  };
};
