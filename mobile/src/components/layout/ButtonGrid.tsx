import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '../../theme';
import { Columns } from './Columns';
import { useShieldOnLeaving } from './ShieldedScreen';

interface ButtonGridProps {
  children: ReactNode;
}

/** Buttons two to a row, or one to a row at large text sizes. */
export function ButtonGrid({ children }: ButtonGridProps) {
  const flexBasis = 140 * useTextScale();
  useShieldOnLeaving();
  return (
    <Columns>
      {Children.map(
        children,
        (button) => button && <View style={[styles.cell, { flexBasis }]}>{button}</View>,
      )}
    </Columns>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
});
