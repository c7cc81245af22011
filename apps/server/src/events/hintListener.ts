import { HEARTBEAT_INTERVAL_MS } from '@kkachi/api';
import { once } from 'es-toolkit';
import pg from 'pg';

import type { Context } from '../context';
import { CONNECTION_TIMEOUT_MS } from '../db/database';
import { type Envelope, HINT_CHANNEL } from './publish';

type Listeners = { onEnvelope: (envelope: Envelope) => Promise<void>; onLoss: () => void };
type HintListener = { listen: () => Promise<unknown>; close: () => Promise<void> };

/** Hears every process's hints. After a loss, the next `listen` connects again. */
export const createHintListener = ({ settings, logger }: Context, { onEnvelope, onLoss }: Listeners): HintListener => {
  let connection: Promise<() => Promise<void>> | undefined;

  const connect = async (): Promise<() => Promise<void>> => {
    const client = new pg.Client({
      connectionString: settings.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    const disconnect = once(async () => {
      connection = undefined;
      clearInterval(probe);
      onLoss();
      await client.end();
    });
    const giveUp = (error: unknown): void => {
      logger.warn({ err: error }, 'stopped hearing hints');
      void disconnect();
    };
    // A connection that only listens would never notice a network that went silent.
    const probe = setInterval(() => client.query('select').catch(giveUp), HEARTBEAT_INTERVAL_MS);
    const hear = async (payload: string): Promise<void> => onEnvelope(JSON.parse(payload));
    client.on('error', giveUp).on('notification', ({ payload = '' }) => hear(payload).catch(giveUp));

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
