import { act, fireEventAsync, renderAsync, screen, within } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import App from '../App';
import { androidPicker } from './fakes/androidPicker';
import { killApp } from './phone';

/** Lets timers run for a while, and everything that they and the database have set going. */
export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export const pauseTyping = () => wait(1000);

/** Opens the real app. Time stands still at `now`, local time, unless a test moves it. */
export async function launch(now = '2025-01-15T10:00') {
  jest.useFakeTimers({
    now: new Date(now),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  await renderAsync(<App />);
  await wait(250);
  await wait();
}

/** The user leaves the app, and the system later closes it. */
export async function restart(now?: string) {
  await leaveApp();
  await crash(now);
}

/** The app dies with no warning, and is opened again. */
export async function crash(now?: string) {
  killApp();
  await remount(now);
}

/** As when Android recreates the activity: the screens start anew, and the process lives on. */
export async function remount(now?: string) {
  await screen.unmountAsync();
  await launch(now);
}

/** As a person does, who reads what has appeared before tapping it. */
async function waitOutShields() {
  while (screen.queryAllByTestId('tap-shield').length > 0) await wait(400);
}

export async function tap(testID: string) {
  await waitOutShields();
  await tapAtOnce(testID);
}

export async function tapAtOnce(testID: string) {
  await fireEventAsync.press(screen.getByTestId(testID));
  await wait(100);
}

export async function tapText(text: string | RegExp, insideTestID?: string) {
  await waitOutShields();
  const scope = insideTestID ? within(screen.getByTestId(insideTestID)) : screen;
  await fireEventAsync.press(scope.getByText(text));
  await wait(100);
}

/** Types into the fields, by testID, in order. */
export async function fill(texts: Record<string, string>) {
  for (const [testID, text] of Object.entries(texts)) {
    await fireEventAsync.changeText(screen.getByTestId(testID), text);
  }
}

export const leave = (testID: string) => fireEventAsync(screen.getByTestId(testID), 'blur');

export const typedIn = (testID: string) => screen.getByTestId(testID).props.value;

export const isShown = (testID: string) => screen.queryByTestId(testID) !== null;

const contentOf = (node) =>
  typeof node === 'string'
    ? node
    : node.children.map(contentOf).join(node.type === 'View' ? ' ' : '');

const plainText = (element) =>
  contentOf(element)
    .replace(/[\s\ue000-\uf8ff]+/g, ' ')
    .trim();

/** The element's text, with plain spaces and no icons; null if it is not on screen. */
export function textOf(testID: string): string | null {
  const element = screen.queryByTestId(testID);
  return element && plainText(element);
}

/** The text of each element with this testID, top to bottom. */
export const textsOf = (testID: string) => screen.queryAllByTestId(testID).map(plainText);

async function tellAppState(state: string) {
  const { calls, results } = AppState.addEventListener.mock;
  const listening = calls.filter(
    (_call, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => listening.forEach(([, listener]) => listener(state)));
}

export async function leaveApp() {
  await tellAppState('background');
  await wait();
}

/** Leaves the app in the background until `now`, then comes back to it. */
export async function comeBack(now?: string) {
  await leaveApp();
  if (now) jest.setSystemTime(new Date(now));
  await tellAppState('active');
  await wait(100);
}

/** Picks a local day ("2024-11-10") or time ("18:30") in the platform's own picker. */
export async function pickMoment(testID: string, value: string) {
  const isTime = value.includes(':');
  if (Platform.OS === 'android') {
    androidPicker.next = value;
    await tap(testID);
    return;
  }
  await tap(testID);
  const timestamp = new Date(isTime ? `2024-01-15T${value}` : `${value}T12:00`).getTime();
  await fireEventAsync(screen.getByTestId(`${testID}-picker`), 'change', {
    nativeEvent: { timestamp },
  });
  await tap(`${testID}-done`);
}
