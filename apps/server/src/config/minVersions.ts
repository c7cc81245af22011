import type { AppConfig } from '@kkachi/api';

import type { Queryable } from '../db/database';
import { appConfig } from '../db/schema/config';

type MinVersions = Pick<AppConfig, 'minVersionIos' | 'minVersionAndroid'>;

const columns = { minVersionIos: appConfig.minVersionIos, minVersionAndroid: appConfig.minVersionAndroid };

export const readMinVersions = async (db: Queryable): Promise<MinVersions> =>
  (await db.select(columns).from(appConfig))[0] ?? { minVersionIos: '0.0.0', minVersionAndroid: '0.0.0' };

const normalizeVersion = (typed: string): string => {
  const parts = /^v?(\d{1,6})(?:\.(\d{1,6}))?(?:\.(\d{1,6}))?$/i.exec(typed.trim());
  if (!parts) throw new Error(`"${typed}" is not a version. Write up to three numbers, such as 1.10.0`);
  return parts
    .slice(1)
    .map((part) => Number(part ?? 0))
    .join('.');
};

/** Changes the platforms that are given. 0.0.0 lets every version in. */
export const setMinVersions = async (
  db: Queryable,
  { ios, android }: { ios?: string; android?: string },
): Promise<void> => {
  const row = {
    onlyRow: true,
    ...(ios !== undefined && { minVersionIos: normalizeVersion(ios) }),
    ...(android !== undefined && { minVersionAndroid: normalizeVersion(android) }),
  };
  await db.insert(appConfig).values(row).onConflictDoUpdate({ target: appConfig.onlyRow, set: row });
};
