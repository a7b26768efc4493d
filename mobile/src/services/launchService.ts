import { draftSchema, EMPTY_DRAFT, type MillingDraft } from '@olive/core/calculator';
import { millingFormSchema, type MillingForm } from '@olive/core/diary';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@olive/core/settings';
import * as z from 'zod/mini';

import type { Services } from './createServices';
import { selectPreferences } from './database/preferenceRows';

export interface LaunchState {
  settings: Settings;
  calculatorDraft: MillingDraft;
  /** A milling form that was open when Android closed the app behind the camera. */
  parkedForm: MillingForm | null;
}

/** All that the calculator needs, in one query whose cost does not grow with the diary. */
export async function loadLaunchState({ store }: Services): Promise<LaunchState> {
  const { calculatorDraft, parkedForm, ...settings } = await selectPreferences<
    Settings & Omit<LaunchState, 'settings'>
  >(
    store.db,
    {
      ...settingsSchema.shape,
      calculatorDraft: draftSchema,
      parkedForm: z.nullable(millingFormSchema),
    },
    { ...DEFAULT_SETTINGS, calculatorDraft: EMPTY_DRAFT, parkedForm: null },
  );
  return { settings, calculatorDraft, parkedForm };
}
