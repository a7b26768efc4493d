import type { Kysely } from 'kysely';

export interface Tables {
  preferences: { key: string; json: string };
}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;
