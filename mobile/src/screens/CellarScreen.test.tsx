import { fill, isShown, launch, tap, tapText, textOf, textsOf, typedIn } from '../../test/app';
import {
  addContainer,
  addMilling,
  choose,
  giveAway,
  openPlace,
  openTab,
  setLevel,
} from '../../test/journeys';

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
  expect(textOf('history-sale')).toBe('Sale -2.5 L 15 Jan 2025 · €12.50/L');
  expect(textOf('history-give')).toBe('Gift -2.5 L 15 Jan 2025');
});

test('All is the balance less the sediment, whichever is entered first', async () => {
  await addContainer({ name: 'Drum', capacity: '100' });
  await addMilling({ olives: '300', oil: '50' });
  await openPlace('unassigned');
  await tap('transfer');
  await tap('all');
  expect(typedIn('litres')).toBe('54.59');
  await fill({ sediment: '1,5' });
  expect(typedIn('litres')).toBe('53.09');
  await tap('isRacking');
  await tap('save');

  expect(textOf('place-level')).toBe('0 L');
  expect(textOf('history-transfer')).toBe(
    'Racking -54.59 L 15 Jan 2025 · to Drum · including 1.5 L of sediment',
  );
  await tap('back');
  expect(textOf('cellar-total')).toBe('53.09 L');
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
  await tap('history-adjust');
  await tap('confirm');
  expect(textOf('prompt')).toContain('Unassigned holds 5 L, so it would be 15 L short.');
  await tapText('Close');

  await tap('history-give');
  await tap('confirm');
  await tap('back');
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
  await tap('history-transfer');
  await tap('confirm');
  await openTab('Cellar');
  expect(textOf('place-Old drum')).toContain('40 L');
});

test('a container needs a name, a capacity and a whole number of days', async () => {
  await addContainer({ name: '  ', rackInterval: '2,5' });
  expect(['name', 'capacity', 'rackInterval'].map((id) => textOf(`problem-${id}`))).toEqual([
    'Give the container a name.',
    'Capacity: enter an amount.',
    'Rack every: enter a whole number.',
  ]);
});
