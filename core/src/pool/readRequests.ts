import type * as z from 'zod/mini';

import { dayAfter, seasonOf, type Day } from '../calendar';
import { PoolRefusal } from './poolApi';
import type { SharedRecord } from './sharedRecord';
import { sharedRecordSchema, statsQuerySchema } from './wireSchemas';

function parseOrRefuse<T>(schema: z.ZodMiniType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { issues } = result.error;
  const causes = issues.map(({ path, message }) => [...path, message].join(' '));
  throw new PoolRefusal(causes.join('; '), issues[0]?.path[0]?.toString());
}

export const utcDayOf = (moment: Date): Day => moment.toISOString().slice(0, 10);

/** The record in a request's body, or a PoolRefusal that names what is wrong with it. */
export function readShare(body: unknown, utcToday: Day): SharedRecord {
  const record = parseOrRefuse(sharedRecordSchema, body);
  // East of Greenwich, a grower's today can already be tomorrow in UTC.
  const latest = dayAfter(utcToday, 1);
  if (record.date > latest) throw new PoolRefusal(`date must be no later than ${latest}`, 'date');
  const season = seasonOf(record.date);
  if (record.season !== season)
    throw new PoolRefusal(`season must be ${season} for that date`, 'season');
  return record;
}

export const readStatsQuery = (query: unknown) => parseOrRefuse(statsQuerySchema, query);
