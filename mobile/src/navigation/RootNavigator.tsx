import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { CrashGuard } from '../components/layout/CrashGuard';
import { PromptProvider } from '../context/PromptContext';
import { CalculatorScreen } from '../screens/CalculatorScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { palette } from '../theme';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

// Phones have this on already. It keeps a browser's Tab key out of screens that are not showing.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator<TabRoutes>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };

export function RootNavigator() {
  const { t } = useTranslation();
  return (
    <CrashGuard>
      <PromptProvider>
        <NavigationContainer theme={THEME} documentTitle={{ formatter: () => t('common.appName') }}>
          <Tabs.Navigator
            tabBar={(props) => <TabBar {...props} />}
            screenOptions={{ headerShown: false }}
          >
            <Tabs.Screen name="Calculator" component={CalculatorScreen} />
            <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
          </Tabs.Navigator>
        </NavigationContainer>
      </PromptProvider>
    </CrashGuard>
  );
}
