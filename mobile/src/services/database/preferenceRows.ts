import { readStoredDraft, readStoredDecimal, type MillingDraft } from '@olive/core/calculator';
import { readStoredDay, type Day } from '@olive/core/calendar';
import { readStoredForm, type BackupState, type MillingForm } from '@olive/core/diary';
import type { Decimal } from '@olive/core/numbers';
import { readStoredSettings, type Settings } from '@olive/core/settings';
import { flag, shape } from '@olive/core/stored';
import { sql } from 'kysely';

import type { Database, Tables } from './tables';

/** What the app remembers besides the grower's settings. */
interface Remembered extends BackupState {
  calculatorDraft: MillingDraft;
  /** The last tares used in Add up; empty if there was none. */
  olivesTare: Decimal;
  oilTare: Decimal;
  /** A milling form with changes, which the next launch reopens. */
  parkedForm: MillingForm | null;
  notificationsAsked: boolean;
}

export interface Preferences extends Remembered {
  settings: Settings;
}

const readRemembered = shape<Remembered>({
  calculatorDraft: readStoredDraft,
  olivesTare: readStoredDecimal,
  oilTare: readStoredDecimal,
  parkedForm: (stored) => (stored ? readStoredForm(stored) : null),
  notificationsAsked: flag(false),
  backupSavedOn: readStoredDay,
  backupHandedOverOn: readStoredDay,
  unsavedSince: readStoredDay,
  backupPutOffOn: readStoredDay,
  changesSinceBackup: (stored) => Number(stored) || 0,
});

function parsed(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Each setting and each remembered value is a row; one that is missing or odd has its default. */
export function preferencesOf(rows: Tables['preferences'][]): Preferences {
  const stored = Object.fromEntries(rows.map(({ key, json }) => [key, parsed(json)]));
  return { ...readRemembered(stored), settings: readStoredSettings(stored) };
}

export const selectPreferences = async (db: Database) =>
  preferencesOf(await db.selectFrom('preferences').selectAll().execute());

export async function putPreferences(db: Database, values: Partial<Settings & Remembered>) {
  await db
    .replaceInto('preferences')
    .values(Object.entries(values).map(([key, value]) => ({ key, json: JSON.stringify(value) })))
    .execute();
}

/** Counts it, and keeps an earlier day if there is one. */
export const noteUnsavedChange = (tx: Database, day: Day) =>
  sql`insert into preferences values ('unsavedSince', ${JSON.stringify(day)}), ('changesSinceBackup', '1')
    on conflict do update set json = case
      when key = 'changesSinceBackup' then json + 1 when json = 'null' then excluded.json else json end`.execute(
    tx,
  );

export const dropParkedForm = (tx: Database, id: string) =>
  tx
    .deleteFrom('preferences')
    .where('key', '=', 'parkedForm')
    .where(sql<boolean>`instr(json, ${JSON.stringify(id)})`)
    .execute();
