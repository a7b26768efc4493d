import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { TabRoutes } from '../hooks/routes';
import { AreaScreen } from '../screens/AreaScreen';
import { CalculatorScreen } from '../screens/CalculatorScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { CellarStack } from './CellarStack';
import { DiaryStack } from './DiaryStack';
import { SCREEN_SETUP } from './screenSetup';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function HomeTabs() {
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} {...SCREEN_SETUP}>
      <Tabs.Screen name="Calculator" component={CalculatorScreen} />
      <Tabs.Screen name="Diary" getComponent={() => DiaryStack} />
      <Tabs.Screen name="Cellar" getComponent={() => CellarStack} />
      <Tabs.Screen name="Area" getComponent={() => AreaScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
