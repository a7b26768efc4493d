import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import { Glyph } from '../components/ui/Glyph';
import type { TabRoutes } from '../hooks/routes';
import { extent, palette } from '../theme';
import { useTabReset } from './useTabReset';

const GLYPHS = {
  Calculator: 'calculator',
  Diary: 'book',
  Cellar: 'water',
  Area: 'people',
  Settings: 'settings',
} as const;

// VoiceOver has no tab role, and would not say that the label can be tapped.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Our own bar, because five labels in eight languages need the whole width of a small phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  useTabReset(navigation);
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isCurrent = index === state.index;
          const open = () => {
            // A tab's own stack listens for this, to go back to its first screen.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isCurrent) navigation.navigate(name);
          };
          return (
            <Pressable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isCurrent}
              testID={`tab-${name}`}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(`tabs.${name}`)}
              onPress={open}
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            >
              <Glyph
                name={isCurrent ? GLYPHS[name] : `${GLYPHS[name]}-outline`}
                color={isCurrent ? palette.olive : palette.softInk}
              />
              <Text allowFontScaling={false} style={[styles.label, isCurrent && styles.current]}>
                {t(`tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.hairline },
  tabs: { flexDirection: 'row', height: extent.tabBar - 1 },
  tab: { flexGrow: 1, minWidth: extent.row, alignItems: 'center', justifyContent: 'center' },
  pressed: { backgroundColor: palette.oliveWash },
  label: { fontSize: 12, lineHeight: 18, fontWeight: '600', color: palette.softInk },
  current: { color: palette.olive },
});
