import * as z from 'zod/mini';

import { LANGUAGES } from '../locale';
import { CURRENCY_CODE } from './currencies';

/** A null language or currency follows the device. */
export const settingsSchema = z.object({
  language: z.nullable(z.enum(LANGUAGES)),
  currency: z.nullable(z.string().check(z.regex(CURRENCY_CODE))),
  province: z.nullable(z.string()),
  shareDefault: z.boolean(),
  remindersOn: z.boolean(),
  reminderTime: z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/)),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  currency: null,
  province: null,
  shareDefault: false,
  remindersOn: true,
  reminderTime: '09:00',
};
