import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView, StyleSheet, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isShown, launch, tap, wait } from '../../../test/app';
import { addContainer, addMilling, openPlace, tapAll } from '../../../test/journeys';

const KEYBOARD_TOP = 340;
const HOME_BAR = 34;

/** Android tells only afterwards. */
const moveKeyboard = (way: 'Show' | 'Hide', screenY: number) =>
  act(async () => {
    for (const when of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'])
      DeviceEventEmitter.emit(`keyboard${when}${way}`, { endCoordinates: { screenY } });
  });
const showKeyboard = (top = KEYBOARD_TOP) => moveKeyboard('Show', top);
const hideKeyboard = () => moveKeyboard('Hide', 640);

/** How far down the screen the page that holds this control may reach. */
function limitOf(testID: string) {
  const page = screen.getByTestId('page');
  within(page).getByTestId(testID);
  return StyleSheet.flatten(page.props.style).maxHeight;
}

beforeEach(async () => {
  useSafeAreaInsets.mockReturnValue({ top: 20, bottom: HOME_BAR, left: 0, right: 0 });
  await launch();
});
afterEach(hideKeyboard);

test('Use rises above the keypad, and goes back down with it', async () => {
  await tap('add-up');
  await showKeyboard();
  expect(limitOf('weighings-use')).toBe(KEYBOARD_TOP + HOME_BAR);
  await hideKeyboard();
  expect(limitOf('weighings-use')).toBeUndefined();
});

test('Use is above a keypad that stays up from the calculator', async () => {
  await showKeyboard();
  expect(limitOf('olives')).toBe(KEYBOARD_TOP);
  await tap('add-up');
  expect(limitOf('weighings-use')).toBe(KEYBOARD_TOP + HOME_BAR);
});

test('Save is above the keypad in every form', async () => {
  await addContainer({ name: 'Drum', capacity: '100' });
  await addMilling({ olives: '500', oil: '80', into: /Drum/ });
  async function expectSaveInReach(opener: string) {
    await tap(opener);
    await showKeyboard();
    expect([opener, limitOf('save')]).toEqual([opener, KEYBOARD_TOP + HOME_BAR]);
    await hideKeyboard();
    await tap('back');
  }
  await tap('tab-Diary');
  await expectSaveInReach('add-milling');
  await openPlace('Drum');
  for (const opener of ['edit', 'transfer', 'hand-out', 'correct-level'])
    await expectSaveInReach(opener);
});

test('a refused Save drops with the keypad, and the fields that it uncovers are shielded', async () => {
  await tapAll('tab-Cellar', 'add-container');
  await showKeyboard();
  await tap('save');
  await wait(1000);
  expect(isShown('tap-shield')).toBe(false);
  await hideKeyboard();
  expect(isShown('tap-shield')).toBe(true);
});

test('a keyboard reported at the very top does not fold the page away', async () => {
  await showKeyboard(0);
  expect(limitOf('olives')).toBeUndefined();
});

test.each([
  ['hidden by the keypad', { top: 300, offset: 0, room: 200 }, [156]],
  ['still in view', { top: 100, offset: 0, room: 200 }, []],
  ['in view once scrolled to', { top: 300, offset: 250, room: 200 }, []],
  ['taller than the room', { top: 300, offset: 0, room: 40 }, [300]],
])('a field that is %s: %j scrolls to %j', async (_name, { top, offset, room }, expected) => {
  const scroller = screen.UNSAFE_getByType(ScrollView);
  const { getInnerViewRef, scrollTo } = scroller.instance;
  getInnerViewRef.mockReturnValueOnce({});
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_content, answer) => answer(0, top, 100, 48),
  });
  await act(async () => scroller.props.onScroll({ nativeEvent: { contentOffset: { y: offset } } }));
  scrollTo.mockClear();
  await fireEventAsync(scroller, 'layout', { nativeEvent: { layout: { height: room } } });
  expect(scrollTo.mock.calls.map(([{ y }]) => y)).toEqual(expected);
});
