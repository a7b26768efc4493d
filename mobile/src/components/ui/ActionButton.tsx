import { Pressable, StyleSheet } from 'react-native';

import { corner, extent, gap, palette } from '../../theme';
import { AppText } from './AppText';

interface ActionButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof TEXT_TONES;
  disabled?: boolean;
  /** Read out in place of a label that needs its surroundings to be understood. */
  spokenLabel?: string;
  testID?: string;
}

const TEXT_TONES = {
  filled: 'onOlive',
  outlined: 'olive',
  danger: 'error',
  link: 'olive',
} as const;

export function ActionButton({
  label,
  onPress,
  look = 'filled',
  disabled = false,
  spokenLabel,
  testID,
}: ActionButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      testID={testID}
      disabled={disabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[look],
        pressed && (look === 'filled' ? styles.filledPressed : styles.pressed),
        disabled && styles.disabled,
      ]}
    >
      <AppText variant="strong" tone={TEXT_TONES[look]} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: extent.touch,
    minWidth: extent.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: gap.snug,
    paddingVertical: gap.hair,
    borderRadius: corner.control,
  },
  label: { textAlign: 'center' },
  filled: { minHeight: extent.row, backgroundColor: palette.olive },
  outlined: { borderWidth: 1, borderColor: palette.olive, backgroundColor: palette.card },
  danger: { borderWidth: 1, borderColor: palette.error, backgroundColor: palette.card },
  // The touch area reaches past the text, which lines up with the content around it.
  link: { paddingHorizontal: gap.tight, marginHorizontal: -gap.tight },
  filledPressed: { backgroundColor: palette.oliveDeep },
  pressed: { backgroundColor: palette.oliveWash },
  disabled: { opacity: 0.5 },
});
