import { MAX_AMOUNT_LENGTH } from '@olive/core/numbers';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';

import { extent, gap, textSize, useTextWidth } from '../../theme';
import { AppText } from '../ui/AppText';
import { controlStyles } from './controlStyles';

/** What a field reports to its group. One stable object, so that untouched fields do not redraw. */
export interface AmountFieldEvents {
  attach(id: string, input: TextInput | null): void;
  focus(id: string): void;
  type(id: string, text: string): void;
  leave(id: string): void;
}

interface AmountFieldProps {
  id: string;
  label: string;
  unit: string;
  text: string;
  invalid: boolean;
  large: boolean;
  /** Where the keypad's Next key goes. Without one, the key says Done. */
  nextId: string | undefined;
  events: AmountFieldEvents;
}

export const AmountField = memo(function AmountField(props: AmountFieldProps) {
  const { id, label, unit, text, invalid, large, nextId, events } = props;
  const { t } = useTranslation();
  const [isFocused, setFocused] = useState(false);
  const flexBasis = useTextWidth(large ? 96 : 140);

  // All but the text is the same from one keystroke to the next.
  const inputProps = useMemo(
    () => ({
      ref: (input: TextInput | null) => events.attach(id, input),
      testID: id,
      'aria-label': `${label}, ${unit}`,
      enterKeyHint: nextId ? ('next' as const) : ('done' as const),
      submitBehavior: nextId ? ('submit' as const) : ('blurAndSubmit' as const),
      inputAccessoryViewButtonLabel: t(nextId ? 'common.next' : 'common.done'),
      onChangeText: (typed: string) => events.type(id, typed),
      onSubmitEditing: () => nextId && events.focus(nextId),
      onFocus: () => setFocused(true),
      onBlur: () => {
        setFocused(false);
        events.leave(id);
      },
    }),
    [id, label, unit, nextId, events, t],
  );
  const suffix = useMemo(
    () => (
      <Pressable aria-hidden tabIndex={-1} onPress={() => events.focus(id)} style={styles.unit}>
        <AppText tone="soft">{unit}</AppText>
      </Pressable>
    ),
    [id, unit, events],
  );

  return (
    <View style={[controlStyles.labelled, styles.field, { flexBasis }]}>
      <AppText variant="label">{label}</AppText>
      <View
        style={[
          controlStyles.box,
          styles.box,
          isFocused && controlStyles.focused,
          invalid && controlStyles.invalid,
        ]}
      >
        <TextInput
          // iOS builds the keypad's button once, so a new label needs a new input.
          key={inputProps.inputAccessoryViewButtonLabel}
          {...inputProps}
          value={text}
          inputMode="decimal"
          autoComplete="off"
          autoCorrect={false}
          // One more than the reader takes, so that a long paste is refused and not cut to fit.
          maxLength={MAX_AMOUNT_LENGTH + 1}
          aria-invalid={invalid}
          style={[controlStyles.typedText, styles.input, large && largeInput(text)]}
        />
        {suffix}
      </View>
    </View>
  );
});

/** The weights share a row with the unit toggle, so a long one is set smaller to stay in view. */
const largeInput = (text: string) => [styles.tall, text.length > 5 ? styles.long : styles.large];

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end' },
  box: { flexDirection: 'row' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: extent.touch,
    paddingLeft: gap.tight,
    paddingRight: 0,
    paddingVertical: 0,
    fontSize: textSize(20),
    fontWeight: '600',
  },
  tall: { minHeight: extent.row - 2 },
  large: { fontSize: textSize(24) },
  long: { fontSize: textSize(16) },
  unit: { justifyContent: 'center', paddingLeft: gap.hair, paddingRight: gap.tight },
});
