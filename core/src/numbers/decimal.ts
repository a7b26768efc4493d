import Big from 'big.js';

/** An exact decimal with a dot and no grouping, such as "87.3". */
export type Decimal = string;

// Our own constructor, so that setting its precision touches no other user of big.js.
const Divider = Big();
Divider.RM = Big.roundHalfUp;

/** The quotient rounded half up once, straight from the exact operands. */
export function quotient(dividend: Big.BigSource, divisor: Big.BigSource, places: number): Decimal {
  Divider.DP = places;
  return new Divider(dividend).div(divisor).toFixed(places);
}

/** Moves the decimal point, exactly. */
export const shifted = (value: Decimal, places: number): Decimal =>
  Big(`${value}e${places}`).toFixed();

export const rounded = (value: Big.BigSource, places: number): Decimal =>
  Big(value).toFixed(places, Big.roundHalfUp);

export const sumOf = (values: Big.BigSource[]): Decimal =>
  values.reduce<Big>((sum, value) => sum.plus(value), Big(0)).toFixed();

/** A quotient known to be past a limit, with as many more decimals as it takes to look it. */
export function quotientPast(
  dividend: Big.BigSource,
  divisor: Big.BigSource,
  places: number,
  limits: Big.BigSource[],
): Decimal {
  const value = quotient(dividend, divisor, places);
  const looksOnALimit =
    limits.some((limit) => Big(limit).eq(value)) && !Big(value).times(divisor).eq(dividend);
  return looksOnALimit ? quotientPast(dividend, divisor, places + 1, limits) : value;
}
