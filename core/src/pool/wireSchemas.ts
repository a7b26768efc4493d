import Big from 'big.js';
import * as z from 'zod/mini';

import { exactOilKg, litresOf } from '../calculator';
import { EARLIEST_DAY, isRealDay, isSeasonId } from '../calendar';
import { AMOUNT_LIMITS, isWithinLimits, rounded, type AmountKind } from '../numbers';
import { provinceByKey } from '../provinces';
import type { SharedRecord } from './sharedRecord';
import type { ProvinceStats } from './statistics';

const isTypable = (amount: Big.BigSource, kind: AmountKind) =>
  isWithinLimits(amount, kind) && Big(amount).eq(rounded(amount, AMOUNT_LIMITS[kind].decimals));

function isFromTypableLitres(oilKg: number) {
  const litres = litresOf(String(oilKg), AMOUNT_LIMITS.oil.decimals);
  return isTypable(litres, 'oil') && Big(oilKg).eq(exactOilKg(litres, 'L'));
}

function limitsOf(kind: AmountKind) {
  const { min, max, decimals } = AMOUNT_LIMITS[kind];
  return `from ${min} to ${max} with at most ${decimals} decimals`;
}

/** One sentence is both a field's description in the API and the reason for refusing it. */
function field<T>(type: z.ZodMiniType<T>, isValid: (value: T) => boolean, description: string) {
  return type
    .check(z.refine(isValid, `must be ${description}`))
    .register(z.globalRegistry, { description });
}

const text = z.string('must be given as text');
const number = z.number('must be given as a number');

const province = field(
  text,
  (key) => provinceByKey(key) !== undefined,
  'the key of a known province, such as IT-BA',
);
const season = field(text, isSeasonId, 'a season written as 2024/25');

export const sharedRecordSchema: z.ZodMiniType<SharedRecord> = z.strictObject(
  {
    province,
    date: field(text, isRealDay, `a real day written as YYYY-MM-DD, from ${EARLIEST_DAY} on`),
    season,
    olivesKg: field(number, (kg) => isTypable(kg, 'olives'), `kilograms ${limitsOf('olives')}`),
    oilKg: field(
      number,
      (kg) => isTypable(kg, 'oil') || isFromTypableLitres(kg),
      `kilograms ${limitsOf('oil')}, or the exact weight of that many litres`,
    ),
  },
  {
    error: (issue) =>
      issue.code === 'unrecognized_keys'
        ? `a share must not hold ${issue.keys.join(', ')}`
        : 'a share must be a JSON object',
  },
);

export const statsQuerySchema = z.object({ province, season });

export const shareReceiptSchema = z.object({ id: z.string().check(z.minLength(1)) });

const percent = z.nullable(z.number());

export const provinceStatsSchema: z.ZodMiniType<ProvinceStats> = z.object({
  count: z.int().check(z.gte(0)),
  median: percent,
  q1: percent,
  q3: percent,
});

export const poolProblemSchema = z.object({
  message: z.string(),
  field: z.optional(z.string()).register(z.globalRegistry, {
    description: 'The first key at fault, if the fault lies in one',
  }),
});
