import { isTooLong } from '@olive/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { extent, textSize } from '../../theme';
import { AppText } from '../ui/AppText';
import { controlStyles } from './controlStyles';
import { FieldProblem } from './FieldProblem';

interface TextFieldProps {
  id: string;
  label: string;
  value: string;
  onChange(value: string): void;
  /** Longer text is kept and refused, not cut. */
  limit: number;
  problem?: string | false;
  multiline?: boolean;
}

export function TextField({
  id,
  label,
  value,
  onChange,
  limit,
  problem,
  multiline,
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setFocused] = useState(false);
  const message = isTooLong(value, limit) ? t('forms.tooLong', { field: label, limit }) : problem;
  return (
    <View style={controlStyles.labelled}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        testID={id}
        aria-label={label}
        aria-invalid={Boolean(message)}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        multiline={multiline}
        autoComplete="off"
        style={[
          controlStyles.box,
          controlStyles.inset,
          controlStyles.typedText,
          styles.text,
          multiline && styles.multiline,
          isFocused && controlStyles.focused,
          Boolean(message) && controlStyles.invalid,
        ]}
      />
      {message && <FieldProblem id={id} label={label} message={message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // No line height: on iOS it pushes an input's text off centre.
  text: { fontSize: textSize(16) },
  multiline: { minHeight: 2 * extent.touch, textAlignVertical: 'top' },
});
