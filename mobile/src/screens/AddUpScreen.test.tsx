import { fireEventAsync, screen } from '@testing-library/react-native';

import receipts from '../../../core/test/receipt-cases.json';
import {
  crash,
  fill,
  isShown,
  launch,
  restart,
  tap,
  tapText,
  textOf,
  textsOf,
  typedIn,
  wait,
} from '../../test/app';
import { servicesOn } from '../../test/household';
import { addMilling, startMilling, tapAll } from '../../test/journeys';
import { killApp, phone } from '../../test/phone';
import { keepDrafts } from '../services/draftService';

/** With the keypad's own key. */
async function weigh(...weights) {
  for (const weighing of weights) {
    await fill({ weighing });
    await fireEventAsync(screen.getByTestId('weighing'), 'submitEditing');
  }
}

test.each(receipts.addingUp)('$why add up to $total', async ({ field, tare, weighings, total }) => {
  await launch();
  await tapAll('add-up', `addUp-${field}`);
  for (const { count, weight } of weighings) {
    if (count !== '1') await fill({ weighingCount: count });
    await fill({ weighing: weight });
    await tap('weighing-add');
  }
  await fill({ tare });
  await tap('weighings-use');
  expect(typedIn(field)).toBe(total);
});

test('a weighing typed and not added counts, and the list lasts until Clear or a save', async () => {
  await launch();
  await tap('add-up');
  await weigh('22', '21,5');
  await fill({ weighing: '23' });
  expect(textOf('weighings-use')).toBe('Use 66.5 kg');
  await tap('weighings-use');
  await fill({ olives: '70', oil: '10' });
  await wait(300);
  await crash();

  const listed = async () => {
    await tapAll('tab-Calculator', 'add-up');
    const rows = textsOf('weighing-row');
    await tap('back');
    return rows;
  };
  expect(await listed()).toEqual(['Weighing 3 23 kg', 'Weighing 2 21.5 kg', 'Weighing 1 22 kg']);
  await tap('clear');
  expect(await listed()).toEqual([]);
  await tap('undo-clear');
  expect(await listed()).toHaveLength(3);
  await tapAll('save-as-milling', 'save');
  expect(await listed()).toEqual([]);
});

test('a tare that is not below a weight gets a message, and no total', async () => {
  await launch();
  await tap('add-up');
  await weigh('2');
  await fill({ tare: '2' });
  expect(textOf('problem-weighings')).toBe(
    'The tare must be less than every weight, and one is 2 kg.',
  );
  expect(isShown('weighings-total')).toBe(false);

  await tap('weighing-remove');
  await weigh('22', '1.5');
  await tap('weighings-use');
  expect([typedIn('weighing'), textOf('problem-weighings')]).toEqual([
    '1.5',
    expect.stringContaining('1.5 kg'),
  ]);
});

test('going back asks about a half-typed weight, and does not count it', async () => {
  await launch();
  await tap('add-up');
  await weigh('22');
  await fill({ weighing: '2' });
  await tap('back');
  expect(textOf('prompt')).toContain('You typed 2 kg');
  await tap('confirm');
  expect(typedIn('olives')).toBe('22');
  await tap('add-up');
  expect(textsOf('weighing-row')).toEqual(['Weighing 1 22 kg']);
});

test('How many starts empty and counts as one, so that a typed 5 is 5', async () => {
  await launch();
  await tap('add-up');
  expect(screen.getByTestId('weighingCount').props).toMatchObject({ value: '', placeholder: '1' });
  await fill({ weighingCount: '5' });
  await weigh('20', '7');
  expect(textsOf('weighing-row')).toEqual(['Weighing 2 7 kg', 'Weighing 1 5 × 20 kg']);
});

test('a weight is selected once when it comes up to be mended, and never while it is typed', async () => {
  const field = () => screen.getByTestId('weighing');
  await launch();
  await tap('add-up');
  await weigh('2');
  await tap('weighing-mend');
  expect(field().props.selection).toEqual({ start: 0, end: 1 });

  // Typing 2 over 2 is no change of text to Android, which only reports the cursor's move.
  const selection = { start: 1, end: 1 };
  await fireEventAsync(field(), 'selectionChange', { nativeEvent: { selection } });
  expect(field().props.selection).toBeUndefined();
  await fill({ weighing: '25' });
  expect(field().props.selection).toBeUndefined();

  await tapAll('weighing-add', 'weighing-mend');
  expect(field().props.selection).toEqual({ start: 0, end: 2 });
});

test('a crate that is mended after Use changes the olives, also by way of Back', async () => {
  await launch();
  await tap('add-up');
  await fill({ weighingCount: '2' });
  await weigh('22', '2.1', '23');
  await tapAll('weighings-use', 'add-up');
  await tapText('2.1 kg');
  expect([typedIn('weighingCount'), typedIn('weighing')]).toEqual(['', '2.1']);
  await weigh('21');
  await tapText('2 × 22 kg');
  await fill({ weighingCount: '3' });
  await tap('weighing-add');
  expect(textsOf('weighing-row')).toEqual([
    'Weighing 3 23 kg',
    'Weighing 2 21 kg',
    'Weighing 1 3 × 22 kg',
  ]);
  await tap('back');
  expect([typedIn('olives'), isShown('stray-olives')]).toEqual(['110', false]);
});

test('a weight that was typed stays, and the calculator and its form say that the list differs', async () => {
  await launch();
  await fill({ olives: '500', oil: '80' });
  await tap('add-up');
  await weigh('250', '260');
  await tap('back');
  expect([typedIn('olives'), textOf('stray-olives')]).toEqual([
    '500',
    'Olives: the weighings add up to 510 kg. Use 510 kg',
  ]);
  await tapAll('save-as-milling', 'use-total-olives', 'save');
  expect(textOf('milling-row')).toContain('510');
});

test('with both lists filled, Use takes both', async () => {
  await launch();
  await fill({ olives: '1', oil: '1' });
  await tap('add-up');
  await weigh('60', '40');
  await tapAll('addUp-oil', 'addUpUnit-L');
  await fill({ weighing: '17' });
  expect(textOf('weighings-use')).toBe('Use 100 kg · 17 L');
  await tap('weighings-use');
  expect([typedIn('olives'), textOf('result-oilL')]).toEqual(['100', '17.0 L']);
});

test('the last tare is offered to the next load, and counts only once tapped', async () => {
  await launch();
  await tap('add-up');
  await weigh('22');
  await fill({ tare: '1,8' });
  await tapAll('weighings-use', 'clear');
  await restart();
  await tap('add-up');
  await weigh('20');
  expect([textOf('weighings-total'), textOf('last-tare')]).toEqual([
    '20 kg',
    'Use the last tare, 1.8 kg',
  ]);
  await tap('last-tare');
  expect([textOf('weighings-total'), isShown('last-tare')]).toEqual(['18.2 kg', false]);
  await tap('addUp-oil');
  expect(isShown('last-tare')).toBe(false);
});

test('a waiting load’s cans leave the calculator’s crates alone', async () => {
  await launch();
  await addMilling({ olives: '100' });
  await tapAll('tab-Calculator', 'add-up');
  await weigh('22', '21', '23');
  await tapAll('weighings-use', 'tab-Diary', 'waiting-load', 'add-up');
  await weigh('16');
  await tap('addUp-olives');
  expect(textsOf('weighing-row')).toEqual([]);
  await tapAll('weighings-use', 'save');
  expect(textOf('milling-row')).toContain('100 17.5');
  await tapAll('tab-Calculator', 'add-up');
  expect(textsOf('weighing-row')).toHaveLength(3);
});

test.each([
  ['left', () => tapAll('back', 'confirm')],
  [
    'saved after a restart',
    async () => {
      await restart();
      await tap('add-up');
      expect(textsOf('weighing-row')).toEqual(['Weighing 1 4 × 25 kg']);
      await tapAll('back', 'save');
    },
  ],
])('weighings end with a form that is %s', async (_how, end) => {
  async function addUp(weighingCount) {
    await tap('add-up');
    await fill({ weighingCount, weighing: '25' });
    await tap('weighings-use');
    return typedIn('olives');
  }
  await launch();
  await startMilling({});
  expect(await addUp('4')).toBe('100');
  await end();
  await startMilling({});
  expect(await addUp('10')).toBe('250');
  await tapAll('back', 'confirm', 'tab-Calculator');
  expect(await addUp('2')).toBe('50');
});

test('weighings go from the calculator to its form, and the save’s transaction ends them', async () => {
  await launch();
  await tap('add-up');
  await weigh('22', '21');
  await tapAll('weighings-use', 'save-as-milling', 'calculation-summary', 'add-up');
  expect(textsOf('weighing-row')).toHaveLength(2);
  await tap('back');
  let isSaved = false;
  phone.beforeSql = (sql) => {
    if (isSaved && sql.startsWith('replace')) throw new Error('database or disk is full');
    isSaved ||= sql === 'commit';
  };
  await tap('save');
  await crash();
  await tap('add-up');
  expect([isSaved, textsOf('weighing-row'), isShown('weighings-total')]).toEqual([true, [], false]);
});

test('the 501st weighing is refused', async () => {
  const weighings = Array(500).fill({ count: '1', weight: '20' });
  await keepDrafts(servicesOn(), { calculatorDraft: { tallies: { olives: { weighings } } } });
  killApp();
  await launch();
  await tap('add-up');
  await weigh('20');
  expect([textOf('weighings-total'), textOf('problem-weighings')]).toEqual([
    '10,000 kg',
    expect.stringContaining('500'),
  ]);
});

test('in a form, cans of oil go to that form, with their unit', async () => {
  await launch();
  await startMilling({ olives: '100' });
  await tapAll('add-up', 'addUp-oil', 'addUpUnit-L');
  expect(isShown('tare')).toBe(false);
  await fill({ weighingCount: '3', weighing: '5' });
  await tap('weighings-use');
  expect([isShown('milling-form'), typedIn('olives'), textOf('result-oilL')]).toEqual([
    true,
    '100',
    '15.0 L',
  ]);
});
