import * as z from 'zod/mini';

import { draftOfEntry, draftSchema } from '../calculator';
import type { Language } from '../locale';
import type { Milling } from './milling';

/** All that the milling form holds. It is stored while the camera is open. */
export const millingFormSchema = z.object({
  id: z.string(),
  origin: z.enum(['calculator', 'diary', 'edit']),
  draft: draftSchema,
  currency: z.string(),
  date: z.string(),
  millName: z.string(),
  notes: z.string(),
  containerId: z.nullable(z.string()),
  photo: z.nullable(
    z.union([z.object({ storedName: z.string() }), z.object({ freshUri: z.string() })]),
  ),
  share: z.boolean(),
  shareProvince: z.nullable(z.string()),
});
export type MillingForm = z.infer<typeof millingFormSchema>;
export type ReceiptPhoto = NonNullable<MillingForm['photo']>;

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
