import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { palette } from '../../theme';
import type { GLYPH_CODES } from './glyphCodes';
import { Ionicons } from './Ionicons';

export type GlyphName = keyof typeof GLYPH_CODES;

interface GlyphProps {
  name: GlyphName;
  color?: string;
  size?: number;
}

/** Always decoration: the control that holds it carries the label. */
export function Glyph({ name, color = palette.olive, size = 24 }: GlyphProps) {
  // Its room is kept, so a screen need not wait for its icons, or shift when their font loads.
  const isDrawn = useDeferredValue(true, false);
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      {isDrawn && <Ionicons name={name} color={color} size={size} />}
    </View>
  );
}
