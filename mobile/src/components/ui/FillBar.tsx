import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { palette } from '../../theme';

interface FillBarProps {
  /** From 0 to 1; anything beyond is drawn as empty or full. */
  fraction: number;
}

const HEIGHT = 8;

/** Decoration: the figures that it stands for are always printed beside it. */
export function FillBar({ fraction }: FillBarProps) {
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={palette.hairline} />
        <Rect width={`${percent}%`} height={HEIGHT} rx={HEIGHT / 2} fill={palette.oil} />
      </Svg>
    </View>
  );
}
