import { isRefused } from '@olive/core/numbers';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Amount } from '../../hooks/useAmount';
import { Columns } from '../layout/Columns';
import { AmountFeedback } from './AmountFeedback';
import { AmountField, type AmountFieldOptions } from './AmountField';
import { controlStyles } from './controlStyles';

interface AmountRowProps extends AmountFieldOptions {
  amounts: Amount[];
  /** Once a save has been tried, an empty required field is a problem. */
  showMissing?: boolean;
  /** Shares the row with the fields. */
  beside?: ReactNode;
  /** The field that opens with the keypad up. */
  focusedId?: string | false;
  /** Typing replaces a value that the app has put in. */
  replacing?: boolean;
}

/** A row of number fields above their messages. The keypad's Next key leads along it, then to `nextId`. */
export function AmountRow({
  amounts,
  showMissing = false,
  beside,
  focusedId,
  replacing,
  nextId,
  ...options
}: AmountRowProps) {
  const [editingId, setEditingId] = useState<string | null>(null);

  const isInvalid = ({ spec, reading }: Amount) => {
    if (isRefused(reading)) return !(reading.unfinished && spec.id === editingId);
    return reading.state === 'empty' && showMissing && spec.required === true;
  };
  const hasFeedback = (amount: Amount) =>
    isInvalid(amount) || 'alternative' in amount.reading || 'interpreted' in amount.reading;

  return (
    <View style={controlStyles.labelled}>
      <Columns>
        {amounts.map((amount, index) => (
          <AmountField
            key={amount.spec.id}
            {...options}
            id={amount.spec.id}
            label={amount.spec.label}
            unit={amount.spec.unit}
            placeholder={amount.spec.placeholder}
            text={amount.typed.text}
            offered={replacing && amount.typed.chosen ? amount.typed : undefined}
            invalid={isInvalid(amount)}
            nextId={amounts[index + 1]?.spec.id ?? nextId}
            autoFocus={amount.spec.id === focusedId}
            onType={amount.setTyped}
            onEditing={setEditingId}
            onLeave={amount.onLeave}
          />
        ))}
        {beside}
      </Columns>
      {amounts.filter(hasFeedback).map((amount) => (
        <AmountFeedback key={amount.spec.id} amount={amount} />
      ))}
    </View>
  );
}
