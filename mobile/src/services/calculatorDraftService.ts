import type { MillingDraft } from '@olive/core/calculator';

import type { Services } from './createServices';
import { putPreferences } from './database/preferenceRows';

export const keepCalculatorDraft = ({ store }: Services, calculatorDraft: MillingDraft) =>
  putPreferences(store.db, { calculatorDraft });
