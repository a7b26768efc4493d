import { movementOf } from '@olive/core/cellar';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import {
  fill,
  isShown,
  launch,
  pickMoment,
  restart,
  tap,
  textOf,
  textsOf,
  typedIn,
  wait,
} from '../../test/app';
import { servicesOn } from '../../test/household';
import {
  cellarTotal,
  tapAll,
  addContainer,
  addMilling,
  choose,
  giveAway,
  openPlace,
  openTab,
  setLevel,
} from '../../test/journeys';
import { killApp, phone } from '../../test/phone';
import { insertMovements } from '../services/database/movementRows';

beforeEach(() => launch('2025-01-15T10:00'));

test('acceptance 6: 60 L into a 54 L demijohn is blocked with a capacity message', async () => {
  await addContainer({ name: 'Demijohn', type: 'demijohn', capacity: '54' });
  await tap('transfer');
  await fill({ litres: '60' });
  await tap('save');
  expect(textOf('failure')).toBe(
    'Demijohn has a capacity of 54 L and holds 0 L. This is 6 L too much.',
  );

  await fill({ litres: '50' });
  expect(isShown('failure')).toBe(false);
  await tap('save');
  expect(textOf('failure')).toBe('Unassigned holds 0 L, so it would be 50 L short.');
});

test('acceptance 7: giving 20 L of 50 L leaves 30 L, and the history lists the gift', async () => {
  await addContainer({ name: 'Drum', capacity: '100' });
  await addMilling({ olives: '300', oil: '50', unit: 'L', into: 'Drum' });
  await giveAway('Drum', { litres: '20', recipient: 'Neighbour' });
  expect(textOf('place-level')).toBe('30 L');
  expect(textsOf('history-give')).toEqual(['Gift -20 L 15 Jan 2025 · Neighbour']);
});

test('a sale records its price; a price that is not on screen does not count', async () => {
  await setLevel('unassigned', '10');
  for (const kind of ['sale', 'give']) {
    await tap('hand-out');
    await tap('kind-sale');
    await fill({ litres: '2,5 L', pricePerL: '12,50 €' });
    await tap(`kind-${kind}`);
    await tap('save');
  }
  expect(textOf('history-sale')).toBe('Sale -2.5 L 15 Jan 2025 · €12.50/L · Total €31.25');
  expect(textOf('history-give')).toBe('Gift -2.5 L 15 Jan 2025');
});

test('All is the balance less the sediment, whichever is entered first', async () => {
  await addContainer({ name: 'Drum', capacity: '100' });
  await addMilling({ olives: '300', oil: '50' });
  await openPlace('unassigned');
  await tap('transfer');
  await tap('all');
  expect(typedIn('litres')).toBe('54.6');
  await fill({ sediment: '1,5' });
  expect(typedIn('litres')).toBe('53.1');
  await tap('isRacking');
  await tap('save');

  expect(textOf('place-level')).toBe('0 L');
  expect(textOf('history-transfer')).toBe(
    'Racking -54.6 L 15 Jan 2025 · to Drum · including 1.5 L of sediment',
  );
  await tap('back');
  expect(textOf('cellar-total')).toBe('53.1 L');
});

test('a transfer onto itself is refused', async () => {
  await addContainer({ name: 'Drum', capacity: '100' });
  await tap('transfer');
  await choose('from', 'Drum');
  await fill({ litres: '1' });
  await tap('save');
  expect(textOf('problem-to')).toBe('Choose two different places.');
});

test('a correction changes the total; deleting a movement obeys the same guards', async () => {
  await setLevel('unassigned', '20');
  await giveAway('unassigned', { litres: '15' });
  await tapAll('history-adjust', 'delete');
  expect(textOf('failure')).toContain('Unassigned holds 5 L, so it would be 15 L short.');
  await tapAll('open-outflow', 'delete');
  expect(textOf('prompt')).toContain('Unassigned will hold 20 L.');
  await tapAll('confirm', 'back', 'back');
  expect(textOf('cellar-total')).toBe('20 L');
});

test('a container cannot shrink below its oil or be deleted with oil in it', async () => {
  await addContainer({ name: 'Drum', capacity: '100' });
  await setLevel('Drum', '40');
  await tap('edit');
  await tap('delete');
  expect(textOf('failure')).toContain('Drum holds 40 L. Only a container at 0 L');
  await fill({ capacity: '30' });
  await tap('save');
  expect(textOf('failure')).toBe('Drum holds 40 L, which is 10 L more than that capacity.');
});

test('a deleted container keeps its name in history, and returns when its balance changes', async () => {
  await addContainer({ name: 'Old drum', capacity: '100' });
  await setLevel('Old drum', '40');
  await tap('transfer');
  await tap('all');
  await tap('save');
  await tap('edit');
  await tap('delete');
  await tap('confirm');
  expect([isShown('cellar'), isShown('place-Old drum')]).toEqual([true, false]);

  await openPlace('unassigned');
  expect(textOf('history-transfer')).toContain('from Old drum');
  await addContainer({ name: 'Old drum', capacity: '50' });
  await openPlace('unassigned');
  await tapAll('history-transfer', 'delete');
  expect(textOf('prompt')).toContain(
    'Unassigned will hold 0 L. Old drum was deleted, and will return to the cellar with 40 L.',
  );
  await tap('confirm');
  await openTab('Cellar');
  expect(textOf('place-Old drum (2)')).toContain('40 L');
});

test('a container needs a name, a capacity and a whole number of days', async () => {
  await addContainer({ name: '  ', rackInterval: '2,5' });
  expect(['name', 'capacity', 'rackInterval'].map((id) => textOf(`problem-${id}`))).toEqual([
    'Give the container a name.',
    'Capacity: enter an amount.',
    'Rack every: enter a whole number.',
  ]);
});

test('one milling goes into two drums with All twice, and no refusal', async () => {
  await addContainer({ name: 'First', capacity: '50' });
  await addContainer({ name: 'Second', capacity: '50' });
  await addMilling({ olives: '500', oil: '80' });
  await openTab('Cellar');
  for (const [to, offer] of [
    ['First', 'All that fits: 50 L'],
    ['Second', 'All: 37.3 L'],
  ]) {
    await tap('transfer');
    expect([textOf('to'), textOf('all')]).toEqual([expect.stringContaining(to), offer]);
    await tapAll('all', 'save');
  }
  expect(textOf('place-unassigned')).toContain('Unassigned 0 L');
});

test('the whole history keeps a deleted container’s gifts, and narrows to gifts and sales', async () => {
  await addContainer({ name: 'Tin', capacity: '10' });
  await setLevel('Tin', '5');
  await giveAway('Tin', { litres: '5', recipient: 'Neighbour' });
  await tapAll('edit', 'delete', 'confirm', 'cellar-history');
  expect(textOf('history-adjust')).toBe('Correction +5 L 15 Jan 2025 · measured 5 L · to Tin');
  await tap('historyOf-handOuts');
  expect([textOf('history-give'), isShown('history-adjust')]).toEqual([
    'Gift -5 L 15 Jan 2025 · Neighbour · from Tin',
    false,
  ]);

  await openTab('Cellar');
  await tapAll('hand-out', 'recipient-suggestion');
  expect(typedIn('recipient')).toBe('Neighbour');
});

test('a history goes on past its first page', async () => {
  const corrections = Array.from({ length: 70 }, (_, index) =>
    movementOf({ id: `${index}`, kind: 'adjust', date: '2025-01-01', amountCl: 100 }),
  );
  killApp();
  await servicesOn().store.write((tx) => insertMovements(tx, corrections));
  await restart();
  await openPlace('unassigned');
  const history = () => screen.UNSAFE_getAllByType(FlatList).at(-1);
  expect(history().props.data).toHaveLength(50);
  await fireEventAsync(history(), 'endReached');
  await wait(100);
  expect(history().props.data).toHaveLength(70);
});

test('a movement is edited under the same guards, and a sale keeps its currency', async () => {
  await setLevel('unassigned', '10');
  await tapAll('hand-out', 'kind-sale');
  await fill({ litres: '4', pricePerL: '12' });
  await tapAll('save', 'tab-Settings');
  await choose('setting-currency', 'TRY');
  await tapAll('tab-Cellar', 'history-sale');
  expect(textOf('all')).toBe('All: 10 L');
  await fill({ litres: '11' });
  await tap('save');
  expect(textOf('failure')).toBe('Unassigned holds 6 L, so it would be 1 L short.');
  await fill({ litres: '5' });
  await tap('save');
  expect([textOf('place-level'), ...textsOf('history-sale')]).toEqual([
    '5 L',
    'Sale -5 L 15 Jan 2025 · €12.00/L · Total €60.00',
  ]);
});

test('a correction is of the level on its own day, and can be edited', async () => {
  await addMilling({ olives: '500', oil: '80', unit: 'L', date: '2024-11-10' });
  await openPlace('unassigned');
  await tap('correct-level');
  await fill({ level: '20' });
  await pickMoment('date', '2024-09-01');
  expect([textOf('level-recorded'), textOf('level-result')]).toEqual(['0 L', '100 L']);
  await tap('save');
  expect(textOf('history-adjust')).toBe('Correction +20 L 1 Sept 2024 · measured 20 L');

  await tap('history-adjust');
  expect(typedIn('level')).toBe('20');
  await tap('back');
  await tap('history-adjust');
  await fill({ level: '15' });
  await tap('save');
  expect(await cellarTotal()).toBe('95 L');
});

test('a shortage says that sediment counts on top', async () => {
  await addContainer({ name: 'Drum', capacity: '100' });
  await setLevel('unassigned', '10');
  await tap('transfer');
  await fill({ litres: '10', sediment: '1' });
  await tap('save');
  expect(textOf('failure')).toContain('1 L short. The sediment (1 L) counts on top');
});

test.each([' drum ', 'Unassigned', 'non assegnato'])(
  'a second container cannot be called %j',
  async (name) => {
    await addContainer({ name: 'Drum', capacity: '100' });
    await addContainer({ name, capacity: '50' });
    expect(textOf('problem-name')).toBe('That name is in use. Choose another.');
  },
);

test('a bottle starts with no racking interval, so a transfer into it has no racking switch', async () => {
  await openTab('Cellar');
  await tap('add-container');
  expect(typedIn('rackInterval')).toBe('30');
  await tap('type-bottle');
  expect(typedIn('rackInterval')).toBe('');
  await fill({ name: 'Bottle', capacity: '1' });
  await tapAll('save', 'transfer');
  expect(isShown('isRacking')).toBe(false);
});

test('a hidden screen does no work on a write, and is never shown stale', async () => {
  await addMilling({ olives: '500', oil: '80', unit: 'L' });
  await openPlace('unassigned');
  const queries = [];
  phone.beforeSql = (sql) => void queries.push(sql);
  await giveAway('unassigned', { litres: '30' });
  expect(queries.filter((sql) => sql.includes('olivesScaled'))).toEqual([]);

  let resume;
  const slowness = new Promise((resolve) => (resume = resolve));
  phone.delay = () => slowness;
  await tap('back');
  expect([isShown('cellar'), isShown('cellar-total')]).toEqual([true, false]);
  resume();
  await wait();
  expect(textOf('cellar-total')).toBe('50 L');
});
