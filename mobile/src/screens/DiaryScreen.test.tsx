import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  fill,
  isShown,
  launch,
  pickMoment,
  restart,
  tap,
  tapText,
  textOf,
  textsOf,
  typedIn,
  wait,
} from '../../test/app';
import {
  addContainer,
  addMilling,
  cellarTotal,
  choose,
  giveAway,
  openMilling,
  tapAll,
  openPlace,
  openTab,
  startMilling,
} from '../../test/journeys';
import { phone } from '../../test/phone';

beforeEach(() => launch('2025-01-15T10:00'));

test('acceptance 1: a fresh install has no millings and 0 L', async () => {
  await tap('tab-Diary');
  expect(textOf('blank-slate')).toContain('No millings yet');
  expect(textOf('add-milling')).toBe('Add milling');
  expect(await cellarTotal()).toBe('0 L');
  expect(textOf('blank-slate')).toContain('Add your first');
});

test('acceptance 5: a milling of 2024-11-10 is in season 2024/25, and its 87.3 L in the cellar', async () => {
  await tap('unit-L');
  await fill({ olives: '500', oil: '87.3' });
  await tap('save-as-milling');
  await pickMoment('date', '2024-11-10');
  expect(textOf('destination')).toContain('Unassigned');
  await tap('save');

  expect(textOf('season')).toContain('Season 2024/25');
  expect(textOf('milling-row')).toBe('10 Nov 2024 500 87.3 16.0% 17.5');
  await restart();
  expect(await cellarTotal()).toBe('87.3 L');
});

test('acceptance 8: the season average is weighted, 17.5%', async () => {
  await addMilling({ olives: '500', oil: '80' });
  await addMilling({ olives: '300', oil: '60' });
  expect(textOf('season-total')).toBe('Season total 800 152.8 17.5% 19.1');
  await tap('back');
  expect(textOf('season-2024/25')).toBe(
    '2024/25 Millings: 2 Olives 800 kg Oil 152.8 L Average yield 17.5%',
  );
});

test('31 August and 1 September are different seasons, listed newest first', async () => {
  await addMilling({ olives: '100', oil: '10', date: '2024-08-31' });
  expect(textOf('season')).toContain('Season 2023/24');
  await addMilling({ olives: '100', oil: '20', date: '2024-09-01' });
  expect(textOf('year-over-year')).toBe('2024/25 20.0% 2023/24 10.0%');
});

test('an edit shows all that was entered, in its own currency; the calculator keeps the mill’s terms', async () => {
  const terms = { millFee: '0.125', minimumFee: '50', millSharePercent: '10' };
  const entered = {
    olives: '1000',
    oil: '200',
    ...terms,
    picking: '0',
    transport: '20',
    other: '1.5',
  };
  await tap('add-costs');
  await tap('feeBasis-perKg');
  await fill(entered);
  await tap('save-as-milling');
  await fill({ millName: " O'Mill; drop table millings ", notes: '<b>=1+1</b>' });
  await tap('save');
  expect(textOf('milling-row')).toContain("O'Mill; drop table millings 1,000 218.3");
  expect(await cellarTotal()).toBe('196.5 L');

  await tapAll('tab-Calculator', 'add-costs');
  const inFields = () => Object.fromEntries(Object.keys(entered).map((id) => [id, typedIn(id)]));
  expect(inFields()).toEqual({
    olives: '',
    oil: '',
    ...terms,
    picking: '',
    transport: '',
    other: '',
  });

  await tap('tab-Settings');
  await choose('setting-currency', 'TRY');
  await openMilling();
  expect(textOf('milling-notes')).toBe('<b>=1+1</b>');
  expect(textOf('milling-costs')).toBe(
    '€0.125/kg olives, at least €50.00 and 10% of the oil Picking €0.00 Transport €20.00 Other costs €1.50',
  );
  await tapAll('edit', 'add-costs');
  expect(inFields()).toEqual(entered);
  expect(textOf('result-costPerLitre')).toBe('€0.75');
});

test('an edit carries amount, date and destination to the cellar', async () => {
  await addContainer({ name: 'Drum', capacity: '100' });
  await addMilling({ olives: '500', oil: '80', unit: 'L' });
  await tap('milling-row');
  await tap('edit');
  await fill({ oil: '90' });
  await pickMoment('date', '2023-12-01');
  await choose('destination', 'Drum');
  await tap('save');
  expect(textOf('season')).toContain('Season 2023/24');

  await openPlace('Drum');
  expect(textsOf('history-milling')).toEqual(['Milling +90 L 1 Dec 2023']);
  expect(await cellarTotal()).toBe('90 L');
});

test('an edit that would go below zero is blocked; a delete warns, and leaves the negative showing', async () => {
  await addMilling({ olives: '500', oil: '80', unit: 'L' });
  await giveAway('unassigned', { litres: '70' });
  await openMilling();
  await tap('edit');
  await fill({ oil: '60' });
  await tap('save');
  expect(textOf('failure')).toContain('Unassigned holds 10 L, so it would be 10 L short.');
  await tap('back');
  await tap('confirm');

  await tap('delete');
  expect(textOf('prompt')).toContain('Unassigned will go negative: -70 L');
  await tap('confirm');
  expect(textOf('blank-slate')).toContain('No millings yet');
  expect(await cellarTotal()).toBe('-70 L');
  expect(textOf('place-unassigned')).toContain('Below zero');
});

test('oil that does not fit its container can go to Unassigned', async () => {
  await addContainer({ name: 'Demijohn', capacity: '54' });
  await addMilling({ olives: '500', oil: '80', unit: 'L', into: 'Demijohn' });
  expect(textOf('failure')).toContain('capacity of 54 L and holds 0 L. This is 26 L too much.');
  await tap('use-unassigned');
  await tap('save');
  await openPlace('unassigned');
  expect(textOf('place-level')).toBe('80 L');
});

test('missing weights and overlong text are named; an unusual yield is confirmed first', async () => {
  await addMilling({ oil: '80', millName: 'x'.repeat(81) });
  expect(textOf('problem-olives')).toBe('Olives: enter an amount.');
  expect(textOf('problem-millName')).toContain('too long');
  expect(textOf('invalid')).toBe('Check: Mill, Olives');

  await fill({ olives: '500', oil: '8', millName: '' });
  await tap('save');
  expect(textOf('prompt')).toContain('Save a yield of 1.6%?');
  await tap('cancel');
  expect(isShown('milling-form')).toBe(true);
  await tap('save');
  await tap('confirm');
  expect(textOf('milling-row')).toContain('1.6%');
});

test('a date in the future is never saved', async () => {
  await startMilling({ olives: '500', oil: '80' });
  jest.setSystemTime(new Date('2025-01-14T10:00'));
  await fill({ oil: '81' });
  await tap('save');
  expect(textOf('problem-date')).toBe('The date cannot be in the future.');
});

test('a failed save keeps the form and writes nothing; a double tap then saves once', async () => {
  await startMilling({ olives: '500', oil: '80', unit: 'L' });
  phone.beforeSql = (sql) => {
    if (sql.startsWith('insert into "movements"')) throw new Error('database or disk is full');
  };
  await tap('save');
  expect(textOf('failure')).toContain('could not be saved');
  expect(typedIn('olives')).toBe('500');

  phone.beforeSql = () => {};
  const save = screen.getByTestId('save');
  await act(async () => [save, save].forEach((button) => fireEvent.press(button)));
  await wait(100);
  expect(textsOf('milling-row')).toHaveLength(1);
  expect(await cellarTotal()).toBe('80 L');
});

test('leaving asks only once the form has changed', async () => {
  await tap('save-as-milling');
  await tap('back');
  expect(isShown('calculator')).toBe(true);

  await tap('save-as-milling');
  await fill({ notes: 'Picked in the rain' });
  await tap('back');
  await tapText('Keep editing');
  expect(typedIn('notes')).toBe('Picked in the rain');
  await tap('back');
  await tapText('Leave');
  expect(isShown('calculator')).toBe(true);
});

test('past mills are suggested', async () => {
  await addMilling({ olives: '500', oil: '80', millName: 'Village mill', date: '2024-11-01' });
  await addMilling({ olives: '500', oil: '80', millName: 'Cooperative' });
  await startMilling({});
  expect(textsOf('mill-suggestion')).toEqual(['Cooperative', 'Village mill']);
  await fill({ millName: 'vil' });
  await tap('mill-suggestion');
  expect(typedIn('millName')).toBe('Village mill');
});

test('a season’s cost per litre counts the millings with a cost or a share, by currency', async () => {
  async function addCosted(oil, costs) {
    await startMilling({ olives: '500', oil, unit: 'L' });
    await tap('add-costs');
    await fill(costs);
    await tap('save');
  }
  await addCosted('100', { millFee: '90', picking: '60' });
  expect(textOf('season-costs')).toBe('Total paid €150.00 Cost per litre €1.50');
  await addCosted('100', { millSharePercent: '20' });
  await addMilling({ olives: '500', oil: '80' });
  await tap('tab-Settings');
  await choose('setting-currency', 'TRY');
  await addCosted('50', { millFee: '2000' });
  expect(textsOf('season-costPerLitre')).toEqual(['€0.83', 'TRY 40.00']);
  expect(textsOf('season-costs')[0]).toContain('Millings with a cost or a share: 2 of 4');
});

test('a season paid only in oil shows no cost, and its litres are the sum of its rows', async () => {
  await startMilling({ olives: '1250', oil: '187.5' });
  await tap('add-costs');
  await fill({ millSharePercent: '10' });
  await tap('save');
  await addMilling({ olives: '320.25', oil: '54' });
  expect(textsOf('milling-row').join()).toMatch(/1,250 204\.7 .*320\.25 59\.0 /);
  expect(textOf('season-total')).toBe('Season total 1,570.25 263.7 15.4% 16.8');
  expect(textOf('season-costs')).toMatch(/^Paid in oil 20\.5 L You take home 184\.2 L Millings/);
  await tap('back');
  expect(textOf('season-2024/25')).toContain('263.7 L');
  expect(await cellarTotal()).toBe('243.2 L');
});

test('Add milling in an old season starts in that season, and says so', async () => {
  await addMilling({ olives: '500', oil: '80', date: '2022-11-05' });
  await tap('add-milling');
  expect([textOf('date'), textOf('hint-date')]).toEqual(['5 Nov 2022', 'Season 2022/23']);
  await fill({ olives: '300', oil: '50' });
  await tap('save');
  expect(textsOf('milling-row')).toHaveLength(2);
});

test('with large text, each figure of the table stands beside its own label', async () => {
  await act(async () =>
    Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 1.5 } }),
  );
  await addMilling({ olives: '500', oil: '80' });
  expect(textOf('milling-row')).toBe('15 Jan 2025 Olives kg 500 Oil L 87.3 Yield 16.0% L/q 17.5');
});

test('a milling too large for its container can fill it and leave the rest', async () => {
  await addContainer({ name: 'Demijohn', capacity: '54' });
  await addMilling({ olives: '500', oil: '80', into: 'Demijohn' });
  expect(textOf('fill-container')).toBe('Put 54 L in Demijohn, and leave the rest Unassigned');
  await tapAll('fill-container', 'milling-row');
  expect(textOf('milling-facts')).toContain('Container Demijohn Unassigned 33.3 L');
  expect(await cellarTotal()).toBe('87.3 L');
  expect([textOf('place-Demijohn'), textOf('place-unassigned')]).toEqual([
    expect.stringContaining('Demijohn 54 L'),
    expect.stringContaining('33.3 L'),
  ]);

  await addMilling({ olives: '500', oil: '80', into: 'Demijohn' });
  expect([isShown('fill-container'), isShown('use-unassigned')]).toEqual([false, true]);
});

test('a milling too large for its new container has both ways round, even after a gift', async () => {
  await addContainer({ name: 'Drum', capacity: '100' });
  await addContainer({ name: 'Tin', capacity: '5' });
  await addMilling({ olives: '500', oil: '80', into: 'Drum' });
  await giveAway('Drum', { litres: '10' });
  await openMilling();
  await tap('edit');
  await choose('destination', 'Tin');
  await tap('save');
  expect(textOf('failure')).toContain('Tin has a capacity');
  expect([isShown('fill-container'), isShown('use-unassigned')]).toEqual([true, true]);
});

describe('a milling whose oil has been transferred', () => {
  beforeEach(async () => {
    await addContainer({ name: 'Drum', capacity: '100' });
    await addMilling({ olives: '500', oil: '87.3', unit: 'L' });
    await openTab('Cellar');
    await tapAll('transfer', 'all', 'save');
    await openMilling();
  });

  test('can be lowered by way of the transfer', async () => {
    await tap('edit');
    await fill({ oil: '67.3' });
    await tap('save');
    expect(textOf('open-outflow')).toBe('Transfer: 87.3 L · 15 Jan 2025 · to Drum');
    await tap('open-outflow');
    await fill({ litres: '67.3' });
    await tap('save');
    expect([typedIn('oil'), isShown('failure')]).toEqual(['67.3', false]);
    await tap('save');
    expect(await cellarTotal()).toBe('67.3 L');
  });

  test('can be deleted by way of the transfer, leaving an empty cellar', async () => {
    await tapAll('delete', 'open-outflow', 'delete', 'confirm', 'delete');
    expect(textOf('prompt')).toContain('Unassigned will hold 0 L.');
    await tap('confirm');
    expect(await cellarTotal()).toBe('0 L');
    expect(textOf('place-Drum')).toContain('Drum 0 L');
  });
});

describe('olives today, oil later', () => {
  async function leaveOlives(olives) {
    await tap('tab-Calculator');
    await fill({ olives });
    expect(textOf('save-as-milling')).toBe('Save, and add the oil later');
    await tap('save-as-milling');
    await fill({ millName: 'Village mill', notes: 'Early pick' });
    await tap('photo-camera');
    expect(textOf('save')).toBe('Save, and add the oil later');
    await tap('save');
  }

  test('loads wait, count nowhere, and become millings with all that they held', async () => {
    await tap('add-costs');
    await fill({ picking: '100' });
    await leaveOlives('288');
    await leaveOlives('100');
    expect(textsOf('waiting-load')).toEqual([
      '288 kg Add the oil 15 Jan 2025 · Village mill',
      '100 kg Add the oil 15 Jan 2025 · Village mill',
    ]);
    expect(textOf('blank-slate')).toContain('No millings yet');
    expect(await cellarTotal()).toBe('0 L');

    await restart('2025-01-18T10:00');
    expect(textOf('waiting-line')).toBe('Loads waiting for their oil: 2');
    await tap('waiting-line');
    await tapText('288 kg');
    expect(screen.getByTestId('oil').props.autoFocus).toBe(true);
    await fill({ oil: '45.8' });
    expect(textOf('save')).toBe('Save');
    await tapAll('save', 'milling-row');
    expect(textOf('milling')).toMatch(/15\.9%.*€2\.00.*15 Jan 2025.*Village mill.*Early pick/);
    expect(isShown('open-photo')).toBe(true);
    expect(await cellarTotal()).toBe('50 L');
    await openTab('Diary');
    expect(textsOf('waiting-load')).toHaveLength(1);
  });

  test('a load can be deleted, and a milling cannot lose its oil', async () => {
    await leaveOlives('288');
    await tapAll('waiting-load', 'delete', 'confirm');
    expect([isShown('diary'), isShown('waiting-load')]).toEqual([true, false]);
    await addMilling({ olives: '500', oil: '80' });
    await tapAll('milling-row', 'edit');
    await fill({ oil: '' });
    await tap('save');
    expect(textOf('problem-oil')).toBe('Oil: enter an amount.');
  });
});

test('a diary that cannot be read says so, and loads on a second try', async () => {
  phone.beforeSql = () => {
    throw new Error('disk I/O error');
  };
  await tap('tab-Diary');
  expect(textOf('failure')).toContain('could not be read');
  phone.beforeSql = () => {};
  await tap('try-again');
  expect(isShown('add-milling')).toBe(true);
});
