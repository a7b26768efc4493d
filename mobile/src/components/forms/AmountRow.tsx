import type { Amount } from '../../hooks/useAmount';
import { AmountGroup } from './AmountGroup';

interface AmountRowProps {
  amounts: Amount[];
  showMissing: boolean;
}

/** One row of number fields, each kept by its own `useAmount`. */
export function AmountRow({ amounts, showMissing }: AmountRowProps) {
  const byId = <Value,>(pick: (amount: Amount) => Value) =>
    Object.fromEntries(amounts.map((amount) => [amount.spec.id, pick(amount)]));
  return (
    <AmountGroup
      rows={[amounts.map(({ spec }) => spec)]}
      typed={byId(({ typed }) => typed)}
      readings={byId(({ reading }) => reading)}
      onChange={(id, typed) => amounts.find(({ spec }) => spec.id === id)?.setTyped(typed)}
      showMissing={showMissing}
    />
  );
}
