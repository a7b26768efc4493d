import { StyleSheet, View } from 'react-native';

import { gap } from '../../theme';
import { AppText } from './AppText';
import { Spinner } from './Spinner';

interface WorkingProps {
  message: string;
  testID: string;
}

/** The system turns the spinner, so it also moves during a library call that cannot pause. */
export function Working({ message, testID }: WorkingProps) {
  return (
    <View style={styles.line}>
      <Spinner />
      <AppText testID={testID} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: gap.snug },
  text: { flexShrink: 1 },
});
