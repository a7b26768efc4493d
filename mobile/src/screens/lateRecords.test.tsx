import shared from '../../../core/test/cellar-cases.json';
import {
  comeBack,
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
} from '../../test/app';
import {
  addContainer,
  addMilling,
  cellarTotal,
  choose,
  openMilling,
  openPlace,
  openTab,
  setLevel,
  startMilling,
  tapAll,
} from '../../test/journeys';
import { formatsFor } from '../i18n/formats';

const TODAY = '2027-01-06';
const { day } = formatsFor('en');
const rowOf = (name) => (name === 'Unassigned' ? 'unassigned' : name);

beforeEach(() => launch(`${TODAY}T10:00`));

/** Fills in a record's form, and stops before Save. */
async function start({ kind, date = TODAY, litres, from, to, sediment }) {
  if (kind === 'milling') {
    const olives = String(Math.round(litres * 6));
    return startMilling({ olives, oil: litres, unit: 'L', date, into: to });
  }
  await openPlace(rowOf(from ?? to));
  await tap({ level: 'correct-level', give: 'hand-out', transfer: 'transfer' }[kind]);
  if (kind === 'transfer') await choose('to', to);
  await fill(kind === 'level' ? { level: litres } : { litres, ...(sediment && { sediment }) });
  await pickMoment('date', date);
}

async function enter(...entries) {
  for (const entry of entries) {
    await start(entry);
    await tap('save');
  }
}

async function levelsOf(...names) {
  await openTab('Cellar');
  return names.map((name) => textOf(`place-${rowOf(name)}`).match(/(\S+) L/)[1]);
}

async function editMilling() {
  await openMilling('2026/27');
  await tap('edit');
}

test.each([0, 1, 2, 5, 6, 8, 10, 12].map((index) => shared.cases[index]))(
  '$why',
  async ({ capacities, entries, levels, nextRacking }) => {
    for (const [name, capacity] of Object.entries(capacities))
      await addContainer({ name, capacity });
    for (const { gets, wentInLater, ...entry } of entries) {
      await enter(entry);
      const said = textOf(gets.outcome === 'asked' ? 'prompt' : 'failure');
      if (gets.outcome === 'saved') {
        expect(isShown('save')).toBe(false);
        continue;
      }
      for (const part of [gets.place, day(gets.day), gets.litres ?? gets.why])
        expect(said).toContain(part);
      if (gets.outcome === 'refused') await tap('back');
      await tap(wentInLater ? 'went-in-later' : 'confirm');
    }
    expect(await levelsOf(...Object.keys(levels))).toEqual(Object.values(levels));
    for (const [name, due] of Object.entries(nextRacking)) {
      await openPlace(name);
      expect(textOf('next-racking')).toBe(due && day(due));
    }
  },
);

describe('in a drum', () => {
  const MILLING = { kind: 'milling', date: '2026-12-01', litres: '50', to: 'Drum' };
  const GIFT = { kind: 'give', date: '2026-12-20', litres: '40', from: 'Drum' };
  beforeEach(() => addContainer({ name: 'Drum', capacity: '100' }));

  test('All offers what was there on the day, and a refusal names the day', async () => {
    await enter(MILLING, { ...MILLING, date: '2026-12-20', litres: '30' });
    await start({ ...GIFT, date: '2026-12-10', litres: '60' });
    expect(textOf('all')).toBe('All: 50 L');
    expect(textOf('from')).toBe('Drum Today: 80 L of 100 L');
    await tap('save');
    expect(textOf('failure')).toBe('On 10 Dec 2026, Drum held 50 L, so it would be 10 L short.');
    await pickMoment('date', '2026-11-30');
    expect(isShown('all')).toBe(false);
  });

  test('a level that agrees is kept, and forms say that it keeps today’s level', async () => {
    await enter(MILLING);
    await setLevel('Drum', '50');
    expect(textOf('history-adjust')).toBe('Correction 0 L 6 Jan 2027 · measured 50 L');

    const notice =
      'Drum was measured later, on 6 Jan 2027, so this record does not count towards its level today.';
    await start(GIFT);
    expect(textOf('measured-later')).toBe(notice);
    await tap('save');
    expect(textOf('history-adjust')).toBe('Correction +40 L 6 Jan 2027 · measured 50 L');
    await tapAll('history-give', 'delete');
    expect(textOf('prompt')).toContain(notice);
    await tap('confirm');

    await editMilling();
    expect(textOf('measured-later')).toBe(notice);
    await fill({ oil: '45' });
    await tap('save');
    expect(await cellarTotal()).toBe('50 L');
  });

  test('declining a question saves nothing, and keeps the form', async () => {
    await enter(MILLING, GIFT, { ...GIFT, date: '2026-12-10', litres: '30' });
    expect(textOf('prompt')).toContain(
      'On 20 Dec 2026, Drum would be 20 L short. Another record may be missing. Drum will go negative: -20 L.',
    );
    await tap('cancel');
    expect([typedIn('litres'), isShown('failure')]).toEqual(['30', false]);
    await tapAll('back', 'confirm');
    expect(textOf('place-level')).toBe('10 L');
  });

  test('a milling in the wrong container is mended, and then its gift', async () => {
    await addContainer({ name: 'Other', capacity: '100' });
    await enter(MILLING, GIFT);
    await editMilling();
    await choose('destination', 'Other');
    await tap('save');
    expect(textOf('prompt')).toContain('On 20 Dec 2026, Drum would be 40 L short.');
    await tap('confirm');
    await openPlace('Drum');
    await tap('history-give');
    await choose('from', 'Other');
    await tap('save');
    expect(await levelsOf('Drum', 'Other')).toEqual(['0', '10']);
  });

  test('oil too large for its day can go in today, and its day can then be changed', async () => {
    await enter(MILLING, GIFT, { ...MILLING, date: '2026-12-10', litres: '80' });
    expect(textOf('failure')).toContain('on 10 Dec 2026 it held 50 L. This is 30 L too much.');
    await tap('went-in-later');
    await openPlace('Drum');
    expect(textsOf('history-milling')[0]).toBe('Milling +80 L 6 Jan 2027');

    await openTab('Diary');
    await tap('season-2026/27');
    await tapText('10 Dec 2026');
    expect(textOf('oil-day')).toBe('6 Jan 2027');
    await tap('edit');
    await pickMoment('oil-date', '2026-12-09');
    await tap('save');
    expect(textOf('problem-oil-date')).toBe('The oil cannot enter the cellar before the milling.');
    await pickMoment('oil-date', '2026-12-21');
    await restart(`${TODAY}T11:00`);
    await tap('save');
    await openPlace('Drum');
    expect(textsOf('history-milling')[0]).toBe('Milling +80 L 21 Dec 2026');
  });

  test('oil that went in later, and is too large today, fills the drum today', async () => {
    await setLevel('Drum', '70');
    await enter(MILLING);
    await tapAll('went-in-later', 'fill-container');
    expect(await levelsOf('Drum', 'Unassigned')).toEqual(['100', '20']);
  });

  test('a waiting load’s oil enters on the day that it is added', async () => {
    await startMilling({ olives: '300', into: 'Drum' });
    expect(isShown('oil-date')).toBe(false);
    await tap('save');
    await comeBack('2027-01-08T10:00');
    await setLevel('Drum', '10');
    await comeBack('2027-01-09T10:00');
    await openTab('Diary');
    await tap('waiting-load');
    await fill({ oil: '45.8' });
    expect(textOf('oil-date')).toContain('9 Jan 2027');
    await tap('save');
    expect(textOf('milling-row')).toContain('6 Jan 2027');
    expect(await cellarTotal()).toBe('60 L');
  });

  test('an edit says first that it brings a deleted container back', async () => {
    await enter(MILLING, { ...GIFT, litres: '50' });
    await tapAll('edit', 'delete', 'confirm', 'cellar-history', 'history-give');
    await fill({ litres: '45' });
    await tap('save');
    expect(textOf('prompt')).toContain('Drum was deleted, and will return to the cellar with 5 L.');
    await tap('confirm');
    expect(await levelsOf('Drum')).toEqual(['5']);
  });
});

describe('a milling that filled its container', () => {
  beforeEach(async () => {
    await addContainer({ name: 'Demi', capacity: '54' });
    await addContainer({ name: 'Tin', capacity: '25' });
    await addMilling({ olives: '500', oil: '87.3', unit: 'L', into: 'Demi' });
    await tap('fill-container');
  });
  const levels = () => levelsOf('Demi', 'Tin', 'Unassigned');

  test('takes its transfer to a new date and container, and away when deleted', async () => {
    await editMilling();
    await pickMoment('date', '2026-12-01');
    await tap('save');
    await openPlace('Demi');
    expect(textOf('history-transfer')).toBe('Transfer +54 L 1 Dec 2026 · from Unassigned');

    await tapAll('history-transfer', 'edit');
    await choose('destination', 'Tin');
    await tap('save');
    expect(await levels()).toEqual(['0', '25', '62.3']);

    await openMilling('2026/27');
    await tapAll('delete', 'confirm');
    expect(await levels()).toEqual(['0', '0', '0']);
  });

  test('changes container without touching a rest that was measured since', async () => {
    await setLevel('unassigned', '33');
    await editMilling();
    await choose('destination', 'Tin');
    await tap('save');
    expect(await levels()).toEqual(['0', '25', '33']);
  });

  test('leaves less Unassigned when lowered, and needs no transfer once it fits', async () => {
    for (const [oil, expected] of [
      ['60', ['54', '0', '6']],
      ['50', ['50', '0', '0']],
    ]) {
      await editMilling();
      await fill({ oil });
      await tap('save');
      expect(await levels()).toEqual(expected);
    }
    await tap('cellar-history');
    expect(isShown('history-transfer')).toBe(false);
  });
});
