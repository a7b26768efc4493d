import { screen, within } from '@testing-library/react-native';

import { comeBack, fill, isShown, launch, tap, wait } from '../../test/app';
import { addMilling, tapAll } from '../../test/journeys';

function hostAbove({ parent }) {
  return typeof parent.type === 'string' ? parent : hostAbove(parent);
}

/** Which of these lie under a shield, which fills its parent. */
const shielded = (...testIDs: string[]) =>
  testIDs.filter((testID) => {
    screen.getByTestId(testID);
    return screen
      .queryAllByTestId('tap-shield')
      .some((shield) => within(hostAbove(shield)).queryByTestId(testID));
  });

beforeEach(() => launch());

test('the calculator takes taps from the start', () => {
  expect(shielded('olives', 'tab-Diary')).toEqual([]);
});

test('a form is shielded as it opens, for half a second', async () => {
  await fill({ olives: '500', oil: '80' });
  await tap('save-as-milling');
  await wait(350);
  expect(shielded('back', 'millName', 'save')).toEqual(['back', 'millName', 'save']);
  await wait(100);
  expect(shielded('back', 'millName', 'save')).toEqual([]);
});

test('after Save, the season and the tab bar that takes its place are shielded', async () => {
  await addMilling({ olives: '500', oil: '80' });
  expect(shielded('milling-row', 'tab-Cellar')).toEqual(['milling-row', 'tab-Cellar']);
});

test('after Use, the calculator or the form that the total goes to is shielded', async () => {
  await tap('add-up');
  await fill({ weighing: '25' });
  await tapAll('weighing-add', 'weighings-use');
  expect(shielded('save-as-milling', 'tab-Cellar')).toEqual(['save-as-milling', 'tab-Cellar']);

  await tapAll('tab-Diary', 'add-milling', 'add-up');
  await fill({ weighing: '25' });
  await tapAll('weighing-add', 'weighings-use');
  expect(shielded('save')).toEqual(['save']);
});

test('between tabs, and within one, the screen is shielded and the tab bar is not', async () => {
  await addMilling({ olives: '500', oil: '80' });
  await tap('milling-row');
  expect(shielded('back', 'tab-Cellar')).toEqual(['back']);
  await tap('back');
  expect(shielded('back', 'tab-Cellar')).toEqual(['back']);
  await tap('tab-Calculator');
  expect(shielded('olives', 'tab-Cellar')).toEqual(['olives']);
});

test('what moves up into the place of the backup line is shielded', async () => {
  await addMilling({ olives: '500', oil: '80' });
  await comeBack('2025-02-15T10:00');
  await tapAll('tab-Diary', 'backup-later');
  expect(isShown('backup-nudge')).toBe(false);
  expect(shielded('add-milling', 'season-2024/25')).toEqual(['add-milling', 'season-2024/25']);
});
