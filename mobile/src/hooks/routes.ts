import type { SeasonId } from '@olive/core/calendar';
import type { Place, PlaceId, StockedContainer } from '@olive/core/cellar';
import type { MillingForm } from '@olive/core/diary';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Cellar } from '../services/cellarService';

export type DiaryRoutes = {
  Seasons: undefined;
  Season: { seasonId: SeasonId };
  Milling: { id: string };
};

export type CellarRoutes = {
  Stock: undefined;
  Place: { placeId: PlaceId };
  Milling: { id: string };
};

export type TabRoutes = {
  Calculator: undefined;
  Diary: NavigatorScreenParams<DiaryRoutes> | undefined;
  Cellar: NavigatorScreenParams<CellarRoutes> | undefined;
  Area: undefined;
  Settings: undefined;
};

/** A form covers the tabs, so what it is handed cannot change while it is open. */
export type RootRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  MillingForm: { origin: 'calculator' | 'diary' } | { form: MillingForm; wasParked?: boolean };
  Receipt: { uri: string };
  ContainerForm: { container?: StockedContainer };
  TransferForm: { cellar: Cellar; from?: PlaceId };
  HandOutForm: { cellar: Cellar; from?: PlaceId };
  LevelForm: { place: Place };
};

type Routes = RootRoutes & DiaryRoutes & CellarRoutes;

export type ScreenProps<Name extends keyof Routes> = Pick<
  NativeStackScreenProps<Routes, Name>,
  'route'
>;

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();

/** The Diary tab, open at a season's table. */
export const atSeason = (seasonId: SeasonId): RootRoutes['Home'] => ({
  screen: 'Diary',
  params: { state: { routes: [{ name: 'Seasons' }, { name: 'Season', params: { seasonId } }] } },
});

/** Every screen draws its own top bar, which can grow with the text size. */
export const OWN_TOP_BAR = { headerShown: false };
