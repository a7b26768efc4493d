import { MAX_AMOUNT_LENGTH, type TypedAmount } from '@olive/core/numbers';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';

import { usePage } from '../../context/PageContext';
import { extent, gap, palette, textSize, useTextScale } from '../../theme';
import { AppText } from '../ui/AppText';
import { controlStyles } from './controlStyles';

export interface AmountFieldOptions {
  /** Has its label inside its box, which keeps the results above the keypad. */
  large?: boolean;
  /** For a row of three. */
  narrow?: boolean;
  /** Where the keypad's Next key goes. Without one, the key says Done. */
  nextId?: string;
  /** Takes the place of Done, and leaves the keypad open. */
  submit?: { label: string; run(): void };
}

interface AmountFieldProps extends AmountFieldOptions {
  id: string;
  label: string;
  unit: string;
  placeholder: string | undefined;
  text: string;
  /** A value that the app has put in. It arrives selected, so that typing replaces it. */
  offered: TypedAmount | undefined;
  invalid: boolean;
  autoFocus: boolean;
  onType(typed: TypedAmount): void;
  onEditing(id: string | null): void;
  onLeave: (() => void) | undefined;
}

/** The width of a bold digit, as a share of the font size. */
const DIGIT_WIDTH = 0.6;
const LABEL_HEIGHT = 20;

// Memoised by hand, because the compiler does not memoise the items of a list.
export const AmountField = memo(function AmountField(props: AmountFieldProps) {
  const {
    id,
    label,
    unit,
    text,
    invalid,
    large,
    narrow,
    offered,
    placeholder,
    autoFocus,
    nextId,
    submit,
    onType,
    onEditing,
    onLeave,
  } = props;
  const { t } = useTranslation();
  const page = usePage();
  const scale = useTextScale();
  const [isFocused, setFocused] = useState(false);
  const [touched, setTouched] = useState<TypedAmount>();

  // The field asks for the room that its text needs. What is beside it, the unit last of all, gives way.
  const size = text.length > 9 ? 'small' : large && text.length <= 5 ? 'large' : 'medium';
  const digitsWidth =
    Math.max(text.length, narrow ? 3 : 5) * FONT_SIZES[size] * DIGIT_WIDTH * scale + gap.snug;
  const fieldWidth = Math.max(
    digitsWidth + unit.length * 9 * scale + gap.page,
    (narrow ? 76 : large ? 96 : 140) * scale,
  );
  const underLabel = large && {
    marginTop: -LABEL_HEIGHT * scale,
    paddingTop: LABEL_HEIGHT * scale,
  };
  const keyLabel = nextId ? t('common.next') : (submit?.label ?? t('common.done'));
  const caption = (
    <AppText variant="label" style={large && styles.innerLabel}>
      {label}
    </AppText>
  );

  return (
    <View style={[controlStyles.labelled, styles.field, { flexBasis: fieldWidth }]}>
      {!large && caption}
      <View
        style={[
          controlStyles.box,
          isFocused && controlStyles.focused,
          invalid && controlStyles.invalid,
        ]}
      >
        {large && caption}
        <View style={styles.line}>
          <TextInput
            // iOS builds the keypad's button once, so a new label needs a new input.
            key={keyLabel}
            ref={(input) => page.attachInput(id, input)}
            testID={id}
            aria-label={`${label}, ${unit}`}
            aria-invalid={invalid}
            value={text}
            placeholder={placeholder}
            placeholderTextColor={palette.softInk}
            // Not selectTextOnFocus: on Android and the web it can act late, and take a typed digit.
            selection={offered && offered !== touched ? { start: 0, end: text.length } : undefined}
            onSelectionChange={offered && (() => setTouched(offered))}
            inputMode="decimal"
            autoComplete="off"
            autoCorrect={false}
            autoFocus={autoFocus}
            // One more than the reader takes, so that a long paste is refused and not cut to fit.
            maxLength={MAX_AMOUNT_LENGTH + 1}
            enterKeyHint={nextId || submit ? 'next' : 'done'}
            // Not submitBehavior, which React Native for Web does not know.
            blurOnSubmit={!nextId && !submit}
            inputAccessoryViewButtonLabel={keyLabel}
            onChangeText={(typed) => {
              onEditing(id);
              onType({ text: typed });
            }}
            onSubmitEditing={() => (nextId ? page.focus(nextId) : submit?.run())}
            onFocus={() => setFocused(true)}
            onBlur={() => {
              setFocused(false);
              onEditing(null);
              onLeave?.();
            }}
            style={[
              controlStyles.typedText,
              styles.input,
              styles[size],
              { flexBasis: digitsWidth },
              underLabel,
            ]}
          />
          <Pressable aria-hidden tabIndex={-1} onPress={() => page.focus(id)} style={styles.unit}>
            <AppText tone="soft">{unit}</AppText>
          </Pressable>
        </View>
      </View>
    </View>
  );
});

const FONT_SIZES = { large: 24, medium: 20, small: 16 };

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end' },
  innerLabel: { paddingHorizontal: gap.tight, paddingTop: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  input: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    minHeight: extent.touch,
    paddingLeft: gap.tight,
    paddingRight: 0,
    paddingVertical: 0,
    fontWeight: '600',
  },
  large: { fontSize: textSize(FONT_SIZES.large) },
  medium: { fontSize: textSize(FONT_SIZES.medium) },
  small: { fontSize: textSize(FONT_SIZES.small) },
  unit: {
    justifyContent: 'center',
    marginLeft: 'auto',
    paddingLeft: gap.hair,
    paddingRight: gap.tight,
  },
});
