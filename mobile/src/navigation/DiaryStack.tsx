import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { DiaryRoutes } from '../hooks/routes';
import { DiaryScreen } from '../screens/DiaryScreen';
import { MillingScreen } from '../screens/MillingScreen';
import { SeasonScreen } from '../screens/SeasonScreen';
import { SCREEN_SETUP } from './screenSetup';

const Stack = createNativeStackNavigator<DiaryRoutes>();

export function DiaryStack() {
  return (
    <Stack.Navigator {...SCREEN_SETUP}>
      <Stack.Screen name="Seasons" component={DiaryScreen} />
      <Stack.Screen name="Season" getComponent={() => SeasonScreen} />
      <Stack.Screen name="Milling" getComponent={() => MillingScreen} />
    </Stack.Navigator>
  );
}
