import type { StockedContainer } from '@olive/core/cellar';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { useAppNavigation } from '../../hooks/routes';
import { corner, extent, gap, palette } from '../../theme';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';

const MOST_NAMED = 2;

interface RackingBannerProps {
  due: StockedContainer[];
}

/** Opens the first container that is due. The list below marks the others. */
export function RackingBanner({ due }: RackingBannerProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [first] = due;
  if (!first) return null;

  const names = due
    .slice(0, MOST_NAMED)
    .map(({ name }) => name)
    .join(', ');
  const name = due.length > MOST_NAMED ? `${names} +${due.length - MOST_NAMED}` : names;
  return (
    <Pressable
      role="button"
      testID="racking-banner"
      onPress={() => navigation.navigate('Place', { placeId: first.id })}
      style={({ pressed }) => [styles.banner, pressed && styles.pressed]}
    >
      <AppText tone="warning" style={styles.text}>
        {t(due.length > 1 || first.everFilled ? 'reminders.due' : 'reminders.dueButEmpty', {
          name,
        })}
      </AppText>
      <Glyph name="chevron-forward" color={palette.warning} size={20} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: extent.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.tight,
    padding: gap.snug,
    borderRadius: corner.control,
    backgroundColor: palette.warningWash,
  },
  pressed: { backgroundColor: palette.oliveWash },
  text: { flex: 1 },
});
