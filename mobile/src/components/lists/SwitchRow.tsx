import { StyleSheet, View } from 'react-native';

import { palette } from '../../theme';
import { TapRow } from './TapRow';

interface SwitchRowProps {
  title: string;
  detail?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  disabled?: boolean;
  testID: string;
}

/** The whole row is the switch, which is easier to hit than the platform's own. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps) {
  return (
    <TapRow
      {...row}
      role="switch"
      checked={isOn}
      onPress={() => onChange(!isOn)}
      end={
        <View style={[styles.track, isOn && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: 16, backgroundColor: palette.controlBorder },
  on: { alignItems: 'flex-end', backgroundColor: palette.olive },
  thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: palette.card },
});
