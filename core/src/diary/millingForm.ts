import { draftOfEntry, readStoredDraft, termsOf, type MillingDraft } from '../calculator';
import { isRealDay, readStoredDay } from '../calendar';
import type { Language } from '../locale';
import { CURRENCY_CODE, DEFAULT_CURRENCY } from '../settings';
import { flag, oneOf, shape, textOr } from '../stored';
import type { Milling, MillVisit, WaitingLoad } from './milling';

/** A photo already in the app's storage, or one just taken and still in the cache. */
export type ReceiptPhoto = { storedName: string } | { freshUri: string };

const ORIGINS = ['new', 'edit', 'waiting'] as const;

/** All that the milling form holds. It is stored while it has changes. */
export interface MillingForm extends Pick<
  MillVisit,
  'id' | 'currency' | 'date' | 'millName' | 'notes' | 'containerId'
> {
  origin: (typeof ORIGINS)[number];
  /** Its load is the one in the calculator, which saving it readies for the next. */
  fromCalculator: boolean;
  draft: MillingDraft;
  /** Null follows `oilDayOf`. */
  oilDate: Milling['oilDate'];
  photo: ReceiptPhoto | null;
  share: boolean;
  /** Null follows the setting. */
  shareProvince: string | null;
}

function readStoredPhoto(stored: unknown): ReceiptPhoto | null {
  const { storedName, freshUri }: Record<string, unknown> = Object(stored);
  if (typeof freshUri === 'string') return { freshUri };
  return typeof storedName === 'string' ? { storedName } : null;
}

const readFields = shape<MillingForm>({
  id: textOr(''),
  origin: oneOf(ORIGINS, 'new'),
  fromCalculator: flag(false),
  draft: readStoredDraft,
  currency: textOr(DEFAULT_CURRENCY, CURRENCY_CODE),
  date: (stored) => (typeof stored === 'string' && isRealDay(stored) ? stored : ''),
  oilDate: readStoredDay,
  millName: textOr(''),
  notes: textOr(''),
  containerId: textOr(null),
  photo: readStoredPhoto,
  share: flag(false),
  shareProvince: textOr(null),
});

export function readStoredForm(stored: unknown): MillingForm | null {
  const form = readFields(stored);
  return form.id ? form : null;
}

function formOfVisit(visit: Milling | WaitingLoad, language: Language) {
  const { id, currency, date, millName, notes, containerId, photoName } = visit;
  const photo = photoName === null ? null : { storedName: photoName };
  const draft = draftOfEntry(visit, language);
  const mill = { ...draft.mill, name: millName, terms: termsOf(visit) ? 'held' : 'own' } as const;
  return {
    id,
    currency,
    date,
    millName,
    notes,
    containerId,
    photo,
    fromCalculator: false,
    draft: { ...draft, mill },
  };
}

export const formOfMilling = (milling: Milling, language: Language): MillingForm => ({
  ...formOfVisit(milling, language),
  origin: 'edit',
  oilDate: milling.oilDate,
  share: milling.shareState !== 'off',
  shareProvince: milling.shareProvince,
});

export const formOfWaitingLoad = (load: WaitingLoad, language: Language): MillingForm => ({
  ...formOfVisit(load, language),
  origin: 'waiting',
  oilDate: null,
  share: load.share,
  shareProvince: load.shareProvince,
});
