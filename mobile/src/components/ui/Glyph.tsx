import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { palette } from '../../theme';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface GlyphProps {
  name: GlyphName;
  color?: string;
  size?: number;
}

/** Always decoration: the control that holds it carries the label. */
export function Glyph({ name, color = palette.olive, size = 24 }: GlyphProps) {
  // Its room is kept, so that nothing shifts when the font loads.
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <Ionicons name={name} color={color} size={size} />
    </View>
  );
}
