import { isRefused, type AmountReading, type TypedAmount } from '@olive/core/numbers';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';

import { Columns } from '../layout/Columns';
import { AmountFeedback, type AmountSpec } from './AmountFeedback';
import { AmountField, type AmountFieldEvents } from './AmountField';
import { controlStyles } from './controlStyles';

interface AmountGroupProps<Id extends string> {
  rows: AmountSpec<Id>[][];
  typed: Record<Id, TypedAmount>;
  readings: Record<Id, AmountReading>;
  onChange(id: Id, typed: TypedAmount): void;
  /** Once a save has been tried, an empty required field is a problem. */
  showMissing?: boolean;
  large?: boolean;
  /** Shares the row with the fields. */
  beside?: ReactNode;
}

function Group<Id extends string>(props: AmountGroupProps<Id>): ReactNode {
  const { rows, typed, readings, onChange, showMissing, large = false, beside } = props;
  const [editingId, setEditingId] = useState<string | null>(null);
  const [inputs] = useState(() => new Map<string, TextInput | null>());

  const events = useMemo<AmountFieldEvents>(
    () => ({
      attach: (id, input) => void inputs.set(id, input),
      focus: (id) => inputs.get(id)?.focus(),
      type: (id, text) => {
        setEditingId(id);
        onChange(id as Id, { text });
      },
      leave: (id) => setEditingId((editing) => (editing === id ? null : editing)),
    }),
    [inputs, onChange],
  );

  const isInvalid = ({ id, required }: AmountSpec<Id>) => {
    const reading = readings[id];
    if (isRefused(reading)) return !(reading.unfinished && id === editingId);
    return reading.state === 'empty' && Boolean(required && showMissing);
  };
  const hasFeedback = (spec: AmountSpec<Id>) =>
    isInvalid(spec) || 'alternative' in readings[spec.id];
  const order = rows.flat();

  return rows.map((row, index) => (
    <View key={index} style={controlStyles.labelled}>
      <Columns>
        {row.map((spec) => (
          <AmountField
            key={spec.id}
            id={spec.id}
            label={spec.label}
            unit={spec.unit}
            text={typed[spec.id].text}
            invalid={isInvalid(spec)}
            large={large}
            nextId={order[order.indexOf(spec) + 1]?.id}
            events={events}
          />
        ))}
        {beside}
      </Columns>
      {row.filter(hasFeedback).map((spec) => (
        <AmountFeedback
          key={spec.id}
          spec={spec}
          reading={readings[spec.id]}
          onChoose={(chosen) => onChange(spec.id, { ...typed[spec.id], chosen })}
        />
      ))}
    </View>
  ));
}

/** `typed` and `readings` change with every field of a form, but a group shows only its own. */
function showsTheSame(before: AmountGroupProps<string>, after: AmountGroupProps<string>) {
  const OTHER_PROPS = ['rows', 'onChange', 'showMissing', 'large', 'beside'] as const;
  const isUnchanged = ({ id }: AmountSpec) =>
    before.typed[id] === after.typed[id] &&
    JSON.stringify(before.readings[id]) === JSON.stringify(after.readings[id]);
  return (
    OTHER_PROPS.every((prop) => before[prop] === after[prop]) &&
    after.rows.flat().every(isUnchanged)
  );
}

/** Rows of number fields, chained by the keypad's Next key, each row above its messages. */
export const AmountGroup = memo(Group, showsTheSame) as typeof Group;
