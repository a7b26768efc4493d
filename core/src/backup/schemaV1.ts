import * as z from 'zod/mini';

import { isRealDay } from '../calendar';

// Frozen: backups of this version exist. Its choices and ranges are spelled out, not imported,
// so that a change to the app cannot change which of them restore.

const matching = (pattern: RegExp) => z.string().check(z.regex(pattern));
const whole = (min: number, max: number) => z.int().check(z.gte(min), z.lte(max));
// Release 1.0 stored half an emoji as three characters, which could take a text past its limit.
const text = (longest: number) => matching(/^[^\0]*$/).check(z.maxLength(3 * longest));
const decimal = (min: number, max: number) =>
  matching(/^\d{1,8}(\.\d{1,5})?$/).check(
    z.refine((value) => Number(value) >= min && Number(value) <= max),
  );

const id = matching(/^[\w-]{1,64}$/);
export const day = z.string().check(z.refine(isRealDay));
const instant = z.iso.datetime();
const currency = matching(/^[A-Z]{3}$/);
export const province = id;
export const money = z.nullable(decimal(0, 10_000_000));
const sha256 = matching(/^[\da-f]{64}$/);
const MOST_CL = 100_000_000;

// Not strict: release 1.0 copied any stored key into its backups.
const settings = z.object({
  language: z.nullable(z.enum(['it', 'en', 'es', 'el', 'pt', 'fr', 'hr', 'tr'])),
  currency: z.nullable(currency),
  province: z.nullable(province),
  shareDefault: z.boolean(),
  remindersOn: z.boolean(),
  reminderTime: matching(/^([01]\d|2[0-3]):[0-5]\d$/),
});

const container = z.strictObject({
  id,
  name: text(80),
  type: z.enum(['drum', 'demijohn', 'bottle', 'other']),
  capacityCl: whole(1, MOST_CL),
  rackIntervalDays: z.nullable(whole(1, 365)),
  addedOn: day,
  markedRackedOn: z.nullable(day),
  archived: z.boolean(),
});

export const milling = z.strictObject({
  id,
  date: day,
  millName: text(80),
  olivesKg: decimal(1, 100_000),
  oilAmount: decimal(0.1, 50_000),
  oilUnit: z.enum(['kg', 'L']),
  feeBasis: z.enum(['total', 'per100Kg', 'perKg']),
  millFee: money,
  minimumFee: money,
  transport: money,
  otherCosts: money,
  millSharePercent: z.nullable(decimal(0, 50)),
  currency,
  notes: text(2000),
  photoName: z.nullable(z.string()),
  containerId: z.nullable(id),
  shareState: z.enum(['off', 'pending', 'sent', 'failed']),
  shareProvince: z.nullable(province),
  shareRemoteId: z.nullable(z.string()),
  createdAt: instant,
  updatedAt: instant,
});

const movement = z.strictObject({
  id,
  date: day,
  kind: z.enum(['milling', 'transfer', 'give', 'sale', 'adjust']),
  fromContainerId: z.nullable(id),
  toContainerId: z.nullable(id),
  // A correction can undo many movements at once, so it can be larger than any of them.
  amountCl: whole(-100 * MOST_CL, 100 * MOST_CL),
  lossCl: whole(0, MOST_CL),
  recipient: z.nullable(text(80)),
  pricePerL: money,
  currency: z.nullable(currency),
  millingId: z.nullable(id),
  isRacking: z.boolean(),
});

const photo = z.strictObject({ name: z.string(), size: z.int().check(z.gte(0)), sha256 });

export const contentsSchemaV1 = z.strictObject({
  createdAt: instant,
  settings,
  containers: z.array(container),
  millings: z.array(milling),
  /** In the order of entry. */
  movements: z.array(movement),
  /** A milling's photo that is not listed was already missing when the backup was made. */
  photos: z.array(photo),
});

export type ContentsV1 = z.infer<typeof contentsSchemaV1>;
