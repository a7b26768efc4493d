import { draftOfEntry, type MillingDraft } from '../calculator';
import type { Language } from '../locale';
import type { Milling } from './milling';

/** A photo already in the app's storage, or one just taken and still in the cache. */
export type ReceiptPhoto = { storedName: string } | { freshUri: string };

/** All that the milling form holds. It is stored while the camera is open. */
export interface MillingForm extends Pick<
  Milling,
  'id' | 'currency' | 'date' | 'millName' | 'notes' | 'containerId' | 'shareProvince'
> {
  origin: 'calculator' | 'diary' | 'edit';
  draft: MillingDraft;
  photo: ReceiptPhoto | null;
  share: boolean;
}

export const formOfMilling = (milling: Milling, language: Language): MillingForm => ({
  id: milling.id,
  origin: 'edit',
  draft: draftOfEntry(milling, language),
  currency: milling.currency,
  date: milling.date,
  millName: milling.millName,
  notes: milling.notes,
  containerId: milling.containerId,
  photo: milling.photoName === null ? null : { storedName: milling.photoName },
  share: milling.shareState !== 'off',
  shareProvince: milling.shareProvince,
});
