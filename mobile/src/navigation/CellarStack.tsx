import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CellarScreen } from '../screens/CellarScreen';
import { MillingScreen } from '../screens/MillingScreen';
import { PlaceScreen } from '../screens/PlaceScreen';
import { OWN_TOP_BAR, type CellarRoutes } from '../hooks/routes';

const Stack = createNativeStackNavigator<CellarRoutes>();

export function CellarStack() {
  return (
    <Stack.Navigator screenOptions={OWN_TOP_BAR}>
      <Stack.Screen name="Stock" component={CellarScreen} />
      <Stack.Screen name="Place" getComponent={() => PlaceScreen} />
      <Stack.Screen name="Milling" getComponent={() => MillingScreen} />
    </Stack.Navigator>
  );
}
