import { UNIT_SIGNS, type AmountKind, type Decimal, type UnitSigns } from '../numbers';

interface WayOfCharging {
  /** What a rate is charged on, and how many of its units a kilogram is. Null for a bill's total. */
  rate: { on: 'olives' | 'oil'; unitsPerKg: Decimal } | null;
  /** How the fee's field is read, and what may be pasted after its currency. */
  kind: AmountKind;
  signs: UnitSigns;
}

/** Everything that depends on how a mill charges asks this table. */
export const WAYS_OF_CHARGING = {
  total: { rate: null, kind: 'money', signs: [] },
  per100Kg: {
    rate: { on: 'olives', unitsPerKg: '0.01' },
    kind: 'money',
    signs: UNIT_SIGNS.per100Kg,
  },
  perKg: { rate: { on: 'olives', unitsPerKg: '1' }, kind: 'ratePerKg', signs: UNIT_SIGNS.perKg },
  perOilKg: { rate: { on: 'oil', unitsPerKg: '1' }, kind: 'ratePerKg', signs: UNIT_SIGNS.perKg },
} satisfies Record<string, WayOfCharging>;

export type FeeBasis = keyof typeof WAYS_OF_CHARGING;

export const FEE_BASES = Object.keys(WAYS_OF_CHARGING) as FeeBasis[];

export const isRate = (basis: FeeBasis) => WAYS_OF_CHARGING[basis].rate !== null;
