import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { useLaunch } from '../context/LaunchGate';
import type { MovementFormParams, RootRoutes } from '../hooks/routes';
import { useUpkeep } from '../hooks/useUpkeep';
import { AddUpScreen } from '../screens/AddUpScreen';
import { ContainerFormScreen } from '../screens/ContainerFormScreen';
import { HandOutFormScreen } from '../screens/HandOutFormScreen';
import { LevelFormScreen } from '../screens/LevelFormScreen';
import { MillingFormScreen } from '../screens/MillingFormScreen';
import { ReceiptScreen } from '../screens/ReceiptScreen';
import { TransferFormScreen } from '../screens/TransferFormScreen';
import { palette } from '../theme';
import { AfterStorage } from './AfterStorage';
import { HomeTabs } from './HomeTabs';
import { SCREEN_SETUP } from './screenSetup';
import { useReopenedForm } from './useReopenedForm';

// Phones have this on already. It keeps a browser's Tab key out of screens that are not showing.
if (Platform.OS === 'web') enableScreens();

const Root = createNativeStackNavigator<RootRoutes>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };

// A refusal can lead from one movement's form to another's.
const movementId = ({ params }: { params: MovementFormParams }) => params.movement?.id ?? 'new';

const afterStorage: typeof SCREEN_SETUP.screenLayout = ({ children }) =>
  SCREEN_SETUP.screenLayout({ children: <AfterStorage>{children}</AfterStorage> });

/** With `getComponent`, a screen's code is not evaluated until it is first opened. */
export function RootNavigator() {
  const { t } = useTranslation();
  const { retry } = useLaunch();
  const navigator = useNavigationContainerRef<RootRoutes>();
  useReopenedForm(navigator);
  useUpkeep();

  return (
    <NavigationContainer
      theme={THEME}
      ref={navigator}
      // Storage that failed at launch may open for the next screen, which then needs the settings.
      onStateChange={retry}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Root.Navigator {...SCREEN_SETUP}>
        <Root.Screen name="Home" component={HomeTabs} />
        <Root.Screen
          name="MillingForm"
          layout={afterStorage}
          getComponent={() => MillingFormScreen}
        />
        <Root.Screen name="AddUp" getComponent={() => AddUpScreen} />
        <Root.Screen name="Receipt" getComponent={() => ReceiptScreen} />
        <Root.Screen name="ContainerForm" getComponent={() => ContainerFormScreen} />
        <Root.Screen
          name="TransferForm"
          getId={movementId}
          getComponent={() => TransferFormScreen}
        />
        <Root.Screen name="HandOutForm" getId={movementId} getComponent={() => HandOutFormScreen} />
        <Root.Screen name="LevelForm" getId={movementId} getComponent={() => LevelFormScreen} />
      </Root.Navigator>
    </NavigationContainer>
  );
}
