import { StyleSheet, Text, type TextProps } from 'react-native';

import { palette, textStyles } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: TextTone;
}

export function AppText({ variant = 'body', tone = 'ink', style, ...rest }: AppTextProps) {
  return <Text {...rest} style={[textStyles[variant], tones[tone], style]} />;
}

const tones = StyleSheet.create({
  ink: { color: palette.ink },
  soft: { color: palette.softInk },
  olive: { color: palette.olive },
  error: { color: palette.error },
  warning: { color: palette.warning },
  onOlive: { color: palette.card },
});

type TextTone = keyof typeof tones;
