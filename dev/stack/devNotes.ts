import { queryDatabase } from '@kkachi/server/test/support/databases.ts';

/** State that persists between runs of the dev server. It is stored in the dev database, so dropping that resets it. */
export type DevNotes = {
  read: <Value>(kind: string) => Promise<Value[]>;
  write: (kind: string, key: string | number, value: unknown) => Promise<void>;
};

export const openDevNotes = async (url: string): Promise<DevNotes> => {
  await queryDatabase(
    url,
    `create schema if not exists dev;
     create table if not exists dev.notes (kind text, key text, value json not null, primary key (kind, key))`,
  );
  return {
    read: async (kind) => {
      const { rows } = await queryDatabase(url, 'select value from dev.notes where kind = $1', [kind]);
      return rows.map(({ value }) => value);
    },
    write: async (kind, key, value) => {
      const upsert = 'insert into dev.notes values ($1, $2, $3) on conflict (kind, key) do update set value = $3';
      await queryDatabase(url, upsert, [kind, key, JSON.stringify(value)]);
    },
  };
};
