import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DiaryScreen } from '../screens/DiaryScreen';
import { MillingScreen } from '../screens/MillingScreen';
import { SeasonScreen } from '../screens/SeasonScreen';
import { OWN_TOP_BAR, type DiaryRoutes } from '../hooks/routes';

const Stack = createNativeStackNavigator<DiaryRoutes>();

export function DiaryStack() {
  return (
    <Stack.Navigator screenOptions={OWN_TOP_BAR}>
      <Stack.Screen name="Seasons" component={DiaryScreen} />
      <Stack.Screen name="Season" getComponent={() => SeasonScreen} />
      <Stack.Screen name="Milling" getComponent={() => MillingScreen} />
    </Stack.Navigator>
  );
}
