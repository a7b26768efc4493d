import * as z from 'zod/mini';

import { LANGUAGES } from '../locale';
import { CURRENCY_CODE } from './currencies';

/** A null language or currency follows the device. */
export const settingsSchema = z.object({
  language: z.nullable(z.enum(LANGUAGES)),
  currency: z.nullable(z.string().check(z.regex(CURRENCY_CODE))),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  currency: null,
};
