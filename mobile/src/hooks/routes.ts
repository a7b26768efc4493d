import type { Weighed } from '@olive/core/calculator';
import type { Day, SeasonId } from '@olive/core/calendar';
import type { Movement, PlaceId, StockedContainer } from '@olive/core/cellar';
import type { MillingForm } from '@olive/core/diary';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Cellar } from '../services/cellarService';

export type DiaryRoutes = {
  Seasons: undefined;
  Season: { seasonId: SeasonId; savedId?: string };
  Milling: { id: string };
};

export type CellarRoutes = {
  Stock: undefined;
  Place: { placeId: PlaceId };
  History: undefined;
  Milling: { id: string };
};

export type TabRoutes = {
  Calculator: undefined;
  Diary: NavigatorScreenParams<DiaryRoutes> | undefined;
  Cellar: NavigatorScreenParams<CellarRoutes> | undefined;
  Area: undefined;
  /** Each new `restore` starts one. */
  Settings: { restore?: string } | undefined;
};

/** The cellar as it was on opening, so that the form need not wait for it. With `movement`, an edit. */
export interface MovementFormParams {
  cellar: Cellar;
  from?: PlaceId;
  movement?: Movement;
}

export type RootRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  MillingForm:
    { fromCalculator?: boolean; date?: Day } | { form: MillingForm; wasParked?: boolean };
  AddUp: { weighed: Weighed; forForm: boolean };
  Receipt: { uri: string };
  ContainerForm: { cellar: Cellar; container?: StockedContainer };
  TransferForm: MovementFormParams;
  HandOutForm: MovementFormParams;
  LevelForm: MovementFormParams;
};

type Routes = RootRoutes & DiaryRoutes & CellarRoutes & Pick<TabRoutes, 'Settings'>;

export type ScreenProps<Name extends keyof Routes> = Pick<
  NativeStackScreenProps<Routes, Name>,
  'route'
>;

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();

/** The Diary tab, at its first screen or at a season's table. */
export const atDiary = (season?: DiaryRoutes['Season']): RootRoutes['Home'] => ({
  screen: 'Diary',
  params: {
    state: {
      routes: [{ name: 'Seasons' }, ...(season ? [{ name: 'Season', params: season }] : [])],
    },
  },
});
