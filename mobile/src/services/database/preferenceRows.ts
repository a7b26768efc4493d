import { EMPTY_DRAFT, type MillingDraft } from '@olive/core/calculator';
import type { Day } from '@olive/core/calendar';
import type { MillingForm } from '@olive/core/diary';
import { DEFAULT_SETTINGS, type Settings } from '@olive/core/settings';

import type { Database, Tables } from './tables';

/** What the app remembers besides the grower's settings. */
interface Remembered {
  calculatorDraft: MillingDraft;
  /** A milling form that was open when Android closed the app behind the camera. */
  parkedForm: MillingForm | null;
  notificationsAsked: boolean;
  lastBackupOn: Day | null;
}

export interface Preferences extends Remembered {
  settings: Settings;
}

/** Each setting and each remembered value is a row; one that is missing has its default. */
export function preferencesOf(rows: Tables['preferences'][]): Preferences {
  const stored: Partial<Settings & Remembered> = Object.fromEntries(
    rows.map(({ key, json }) => [key, JSON.parse(json)]),
  );
  const {
    calculatorDraft = EMPTY_DRAFT,
    parkedForm = null,
    notificationsAsked = false,
    lastBackupOn = null,
    ...settings
  } = stored;
  return {
    calculatorDraft,
    parkedForm,
    notificationsAsked,
    lastBackupOn,
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
}

export const selectPreferences = async (db: Database) =>
  preferencesOf(await db.selectFrom('preferences').selectAll().execute());

export async function putPreferences(db: Database, values: Partial<Settings & Remembered>) {
  await db
    .replaceInto('preferences')
    .values(Object.entries(values).map(([key, value]) => ({ key, json: JSON.stringify(value) })))
    .execute();
}
