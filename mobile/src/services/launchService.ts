import { draftSchema, EMPTY_DRAFT, type MillingDraft } from '@olive/core/calculator';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@olive/core/settings';

import type { Services } from './createServices';
import { selectPreferences } from './database/preferenceRows';

export interface LaunchState {
  settings: Settings;
  calculatorDraft: MillingDraft;
}

/** All that the calculator needs, in one query whose cost does not grow with the diary. */
export async function loadLaunchState({ store }: Services): Promise<LaunchState> {
  const { calculatorDraft, ...settings } = await selectPreferences(
    store.db,
    { ...settingsSchema.shape, calculatorDraft: draftSchema },
    { ...DEFAULT_SETTINGS, calculatorDraft: EMPTY_DRAFT },
  );
  return { settings, calculatorDraft };
}
