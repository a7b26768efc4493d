import { StyleSheet } from 'react-native';

import { corner, extent, gap, palette } from '../../theme';

/** The box that every field shares. */
export const controlStyles = StyleSheet.create({
  labelled: { gap: gap.hair },
  box: {
    minHeight: extent.touch,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    borderRadius: corner.control,
    backgroundColor: palette.card,
  },
  // A shadow thickens the border without moving what is inside it.
  focused: { borderColor: palette.olive, boxShadow: `0 0 0 1px ${palette.olive}` },
  invalid: { borderColor: palette.error, boxShadow: `0 0 0 1px ${palette.error}` },
  pressed: { backgroundColor: palette.oliveWash },
  inset: { paddingHorizontal: gap.snug, paddingVertical: gap.tight },
  typedText: { color: palette.ink, outlineWidth: 0, outlineStyle: 'solid' },
});
