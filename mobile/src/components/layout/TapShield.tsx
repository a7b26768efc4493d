import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the gap in a double tap, and shorter than it takes to read anything. */
export const SECOND_TAP_MS = 500;

/**
 * Swallows taps on its parent for a moment, so that the second of a double tap does not land on
 * what the first one brought up. A new key raises it again.
 */
export function TapShield() {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), SECOND_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isUp && (
      <View
        testID="tap-shield"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
      />
    )
  );
}
