import { format } from 'node:util';

import { Dimensions } from 'react-native';

import { installNotifee } from './fakes/notifeeNative';
import { freshInstall, wipePhone } from './phone';
import { watchPlatformBranches } from './platformWatch';

jest.mock('expo-sqlite', () => require('./fakes/expoSqlite'));
jest.mock('expo-file-system', () => require('./fakes/expoFileSystem'));
jest.mock('expo-image-picker', () => require('./fakes/expoImagePicker'));
jest.mock('expo-image-manipulator', () => require('./fakes/expoImageManipulator'));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  () => require('./fakes/androidPicker').dateDialog,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  () => require('./fakes/androidPicker').timeDialog,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => require('./fakes/androidPicker').unusedDialog,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => require('./fakes/androidPicker').unusedDialog,
);
jest.mock('../src/services/platform/httpPool', () => require('./fakes/network'));
// A test of the services alone has no screen to wait for, and runs on the real clock.
jest.mock('../src/services/platform/sheetPause', () => ({
  letSheetClose: async () =>
    'clock' in setTimeout &&
    jest.requireActual('../src/services/platform/sheetPause').letSheetClose(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));
jest.mock('expo-crypto', () => require('./fakes/expoCrypto'));
jest.mock('expo-sharing', () => require('./fakes/expoSharing'));
jest.mock('expo-document-picker', () => require('./fakes/expoDocumentPicker'));
jest.mock('expo-localization', () => ({ getLocales: () => require('./phone').phone.locales }));
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: async () => {} }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

/** What the app wrote to console.error or console.warn. A test that expects some takes them out. */
export const complaints: string[] = [];

beforeEach(() => {
  freshInstall();
  installNotifee();
  Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 1 } });
  process.env.EXPO_PUBLIC_POOL_URL = 'https://pool.example';
  jest.clearAllMocks();
  for (const level of ['error', 'warn'] as const) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => void complaints.push(format(...args)));
  }
});

afterEach(() => {
  jest.useRealTimers();
  expect(complaints.splice(0)).toEqual([]);
});

afterAll(wipePhone);

watchPlatformBranches();
