import type { Day } from '@olive/core/calendar';
import * as z from 'zod/mini';

import { putPreferences, selectPreferences } from '../database/preferenceRows';
import type { Database } from '../database/tables';

export async function lastBackupDay(db: Database): Promise<Day | null> {
  const { lastBackupOn } = await selectPreferences<{ lastBackupOn: Day | null }>(
    db,
    { lastBackupOn: z.nullable(z.iso.date()) },
    { lastBackupOn: null },
  );
  return lastBackupOn;
}

export const noteBackupDay = (tx: Database, lastBackupOn: Day) =>
  putPreferences(tx, { lastBackupOn });
