import { putPreferences, type Preferences } from './database/preferenceRows';
import type { Services } from './services';

export type Drafts = Pick<Preferences, 'calculatorDraft' | 'parkedForm' | 'olivesTare' | 'oilTare'>;

/** Keeps input for the next launch. The screens work without it, so a failure is no reason to stop them. */
export const keepDrafts = ({ store }: Services, drafts: Partial<Drafts>) =>
  putPreferences(store.db, drafts).catch(() => {});
