import { rounded, shifted, type Decimal } from '../numbers';

/** The ledger counts whole centilitres, so that what is shown is exactly what can be moved. */
export type Centilitres = number;

export const toCentilitres = (litres: Decimal): Centilitres =>
  Number(rounded(shifted(litres, 2), 0));

export const toLitres = (amount: Centilitres): Decimal => shifted(String(amount), -2);
