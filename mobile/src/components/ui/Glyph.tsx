import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { palette } from '../../theme';

export type GlyphName = ComponentProps<typeof Ionicons>['name'];

interface GlyphProps {
  name: GlyphName;
  color?: string;
  size?: number;
}

/** Always decoration: the control that holds it carries the label. */
export function Glyph({ name, color = palette.olive, size = 24 }: GlyphProps) {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
