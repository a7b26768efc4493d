import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { corner, extent, gap, useTextScale } from '../../theme';
import { controlStyles } from '../forms/controlStyles';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';

interface CostSummaryProps {
  costs: string;
  millName: string;
  /** Given where there are mills to choose from. */
  onChooseMill: (() => void) | undefined;
  /** The button that opens the costs. */
  children: ReactNode;
}

/** The folded costs: their mill, and every amount that counts. */
export function CostSummary({ costs, millName, onChooseMill, children }: CostSummaryProps) {
  const { t } = useTranslation();
  const flexBasis = 168 * useTextScale();
  const amounts = costs !== '' && (
    <AppText testID="costs-summary" variant="small" tone="soft">
      {costs}
    </AppText>
  );
  return (
    <View style={styles.row}>
      {onChooseMill ? (
        <Pressable
          role="button"
          testID="choose-mill"
          onPress={() => void onChooseMill()}
          style={({ pressed }) => [styles.words, { flexBasis }, pressed && controlStyles.pressed]}
        >
          <View style={styles.name}>
            <AppText variant="strong" tone="olive" style={styles.shrinking}>
              {millName || t('terms.chooseMill')}
            </AppText>
            <Glyph name="chevron-down" size={18} />
          </View>
          {amounts}
        </Pressable>
      ) : (
        <View style={[styles.words, { flexBasis }]}>{amounts}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gap.snug },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: extent.touch,
    justifyContent: 'center',
    borderRadius: corner.control,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: gap.hair },
  shrinking: { flexShrink: 1 },
});
