import { act, fireEventAsync, renderAsync, screen, within } from '@testing-library/react-native';

import App from '../App';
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
  await wait(50);
}

export async function restart(now?: string) {
  await screen.unmountAsync();
  killApp();
  await launch(now);
}

export async function tap(testID: string) {
  await fireEventAsync.press(screen.getByTestId(testID));
  await wait(50);
}

export async function tapText(text: string | RegExp, insideTestID?: string) {
  const scope = insideTestID ? within(screen.getByTestId(insideTestID)) : screen;
  await fireEventAsync.press(scope.getByText(text));
  await wait(50);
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

/** The element's text, with plain spaces and no icons; null if it is not on screen. */
export function textOf(testID: string): string | null {
  const element = screen.queryByTestId(testID);
  return (
    element &&
    contentOf(element)
      .replace(/[\s\ue000-\uf8ff]+/g, ' ')
      .trim()
  );
}
