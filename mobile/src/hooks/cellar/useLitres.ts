import { toCentilitres, toLitres, type Centilitres } from '@olive/core/cellar';
import { UNIT_SIGNS } from '@olive/core/numbers';

import { useAmount } from '../useAmount';

interface LitresOptions {
  id: string;
  label: string;
  mayBeZero?: boolean;
  required?: boolean;
  initialCl?: Centilitres;
  /** What the field shows while it follows, as it does after "All". */
  allCl?: Centilitres;
}

/** A field of litres, with its value as the ledger counts it; zero while there is none. */
export function useLitres({
  mayBeZero,
  required = true,
  initialCl,
  allCl = 0,
  ...named
}: LitresOptions) {
  const amount = useAmount({
    ...named,
    required,
    kind: mayBeZero ? 'litresOrNone' : 'litres',
    unit: 'L',
    signs: UNIT_SIGNS.L,
    initial: initialCl === undefined ? null : toLitres(initialCl),
    followed: allCl > 0 ? toLitres(allCl) : null,
  });
  return { ...amount, cl: toCentilitres(amount.value ?? '0') };
}
