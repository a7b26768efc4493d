import { fireEventAsync, screen } from '@testing-library/react-native';

import receipts from '../../../core/test/receipt-cases.json';
import { crash, fill, isShown, launch, tap, textOf, textsOf, typedIn, wait } from '../../test/app';
import { servicesOn } from '../../test/household';
import { startMilling, tapAll } from '../../test/journeys';
import { killApp } from '../../test/phone';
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

test('going back keeps a weighing that was typed', async () => {
  await launch();
  await tap('add-up');
  await fill({ weighing: '23' });
  await tapAll('back', 'add-up');
  expect(textsOf('weighing-row')).toEqual(['Weighing 1 23 kg']);
});

test('the 501st weighing is refused', async () => {
  const weighings = Array(500).fill({ count: '1', weight: '20' });
  await keepDrafts(servicesOn(), { tallies: { olives: { weighings } } });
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
