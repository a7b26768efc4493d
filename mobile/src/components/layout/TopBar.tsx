import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, extent, gap, palette } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';

export interface TopBarProps {
  title: string;
  onBack?: () => void;
  action?: { label: string; testID: string; onPress(): void };
}

export function TopBar({ title, onBack, action }: TopBarProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View role="banner" style={[styles.bar, { paddingTop: top, minHeight: top + extent.topBar }]}>
      {onBack && (
        <Pressable
          role="button"
          testID="back"
          aria-label={t('common.back')}
          onPress={onBack}
          style={({ pressed }) => [styles.back, pressed && styles.pressed]}
        >
          <Glyph name="arrow-back" />
        </Pressable>
      )}
      <View style={styles.titleAndAction}>
        <AppText role="heading" aria-level={1} variant="title" tone="olive" style={styles.title}>
          {title}
        </AppText>
        {action && <ActionButton look="link" {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: gap.page,
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  back: {
    width: extent.touch,
    height: extent.touch,
    marginLeft: -gap.snug,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
  },
  pressed: { backgroundColor: palette.oliveWash },
  titleAndAction: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: gap.page,
  },
  title: { flexShrink: 1 },
});
