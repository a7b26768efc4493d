import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { CellarRoutes } from '../hooks/routes';
import { CellarScreen } from '../screens/CellarScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { MillingScreen } from '../screens/MillingScreen';
import { PlaceScreen } from '../screens/PlaceScreen';
import { SCREEN_SETUP } from './screenSetup';

const Stack = createNativeStackNavigator<CellarRoutes>();

export function CellarStack() {
  return (
    <Stack.Navigator {...SCREEN_SETUP}>
      <Stack.Screen name="Stock" component={CellarScreen} />
      <Stack.Screen name="Place" getComponent={() => PlaceScreen} />
      <Stack.Screen name="History" getComponent={() => HistoryScreen} />
      <Stack.Screen name="Milling" getComponent={() => MillingScreen} />
    </Stack.Navigator>
  );
}
