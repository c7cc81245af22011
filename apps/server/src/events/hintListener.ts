import { HEARTBEAT_INTERVAL_MS } from '@kkachi/api';
import { once } from 'es-toolkit';
import pg from 'pg';

import type { Context } from '../context';
import { CONNECTION_TIMEOUT_MS, getClientConfig } from '../db/connection';
import { type Envelope, HINT_CHANNEL } from './publish';

type Listeners = { onEnvelope: (envelope: Envelope) => Promise<void>; onDisconnect: () => void };
type HintListener = { listen: () => Promise<unknown>; close: () => Promise<void> };

/** Receives the hints of every process. After a disconnection, the next `listen` reconnects. */
export const createHintListener = (
  { settings, logger }: Context,
  { onEnvelope, onDisconnect }: Listeners,
): HintListener => {
  let connection: Promise<() => Promise<void>> | undefined;

  const connect = async (): Promise<() => Promise<void>> => {
    const client = new pg.Client({ ...getClientConfig(settings.DATABASE_URL), query_timeout: CONNECTION_TIMEOUT_MS });
    const disconnect = once(async () => {
      connection = undefined;
      clearInterval(pingTimer);
      onDisconnect();
      await client.end();
    });
    const handleError = (error: unknown): void => {
      logger.warn({ err: error }, 'the hint listener disconnected');
      void disconnect();
    };
    // A connection that only listens would not detect a network failure.
    const pingTimer = setInterval(() => client.query('select').catch(handleError), HEARTBEAT_INTERVAL_MS);
    const handlePayload = async (payload: string): Promise<void> => onEnvelope(JSON.parse(payload));
    client.on('error', handleError).on('notification', ({ payload = '' }) => handlePayload(payload).catch(handleError));

    try {
      await client.connect();
      await client.query(`listen ${HINT_CHANNEL}`);
    } catch (error) {
      void disconnect();
      throw error;
    }
    return disconnect;
  };

  return {
    listen: () => (connection ??= connect()),
    close: async () => {
      const disconnect = await connection?.catch(() => undefined);
      await disconnect?.();
    },
  };
};
