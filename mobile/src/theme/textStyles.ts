import { StyleSheet, type TextStyle } from 'react-native';

import { textSize } from './textScale';

const face = (size: number, lineHeight: number, fontWeight: TextStyle['fontWeight']) => ({
  fontSize: textSize(size),
  lineHeight: textSize(lineHeight),
  fontWeight,
});

export const textStyles = StyleSheet.create({
  headline: face(36, 40, '700'),
  headlineLong: face(24, 40, '700'),
  figure: face(24, 32, '700'),
  title: face(20, 28, '700'),
  lead: face(18, 24, '700'),
  body: face(16, 24, '400'),
  strong: face(16, 24, '600'),
  small: face(14, 20, '400'),
  label: face(14, 20, '600'),
});
