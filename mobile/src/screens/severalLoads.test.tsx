import { isDeepStrictEqual } from 'node:util';

import { fireEventAsync, screen } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';

import { fill, isShown, launch, restart, tap, textOf, textsOf, typedIn } from '../../test/app';
import { enterMilling, servicesOn } from '../../test/household';
import { choose, openTab, tapAll } from '../../test/journeys';
import * as paper from '../../test/loadsOnPaper';
import { databasePath, killApp } from '../../test/phone';

// Random steps through the real screens, with the same loads kept on paper beside them.

const SEEDS = [2, 4, 5];
const STEPS = 50;

const MILLS = ['Lower mill', 'Upper mill'];
const TERMS = [
  { feeBasis: 'per100Kg', millFee: '10', millSharePercent: '10', oilIs: 'takenHome' },
  { feeBasis: 'perKg', millFee: '0.18', millSharePercent: '8', oilIs: 'all' },
  { feeBasis: 'per100Kg', millFee: '15', millSharePercent: '5', oilIs: 'takenHome' },
  { feeBasis: 'per100Kg', millFee: '18', millSharePercent: null, oilIs: 'all' },
];

const FIRST_LOADS = [
  { millName: 'Lower mill', oilAmount: '50', oilUnit: 'L', terms: TERMS[0] },
  { millName: 'Upper mill', oilAmount: '50', terms: TERMS[1] },
  { millName: 'Upper mill' },
];

let pick, diary, calculator, form;

const waiting = () => diary.filter((load) => !load.oilAmount);
const others = () => diary.filter(({ id }) => id !== form?.load.id);
const inHand = () => (form ? paper.asNamed(form.load, others()) : calculator);
const finishable = () =>
  form && !form.load.id && form.load.oilAmount
    ? waiting().filter(({ olivesKg }) => olivesKg === form.load.olivesKg)
    : [];

function change(edit) {
  if (form) form.load = edit(form.load);
  else calculator = edit(calculator);
}

function openForm(load, fromCalculator = false) {
  form = { load, opening: load, fromCalculator };
}

/** A form from the calculator starts as a summary. */
const unfold = async () => isShown('calculation-summary') && tap('calculation-summary');

async function tapRow(testID, load) {
  const rows = screen.getAllByTestId(testID);
  const isIt = (text) =>
    (MILLS.find((name) => text.endsWith(name)) ?? '') === load.millName &&
    (testID === 'finish-waiting' || text.startsWith(`${load.olivesKg} kg`));
  await fireEventAsync.press(rows[textsOf(testID).findIndex(isIt)]);
}

const ANYWHERE = {
  async typeOlives() {
    const olivesKg = pick(['300', '420', ...waiting().map((load) => load.olivesKg)]);
    await unfold();
    await fill({ olives: olivesKg });
    change((load) => ({ ...load, olivesKg }));
  },
  async typeOil() {
    const [oilAmount, oilUnit] = [pick(['47', '52.5', '61']), pick(['kg', 'L'])];
    await unfold();
    await tap(`unit-${oilUnit}`);
    await fill({ oil: oilAmount });
    change((load) => ({ ...load, oilAmount, oilUnit }));
  },
  async typeCosts() {
    const [terms, picking] = [pick([null, null, null, ...TERMS]), pick(['40', '75'])];
    await unfold();
    await tap('add-costs');
    if (terms) {
      await tap(`feeBasis-${terms.feeBasis}`);
      await fill({ millFee: terms.millFee, millSharePercent: terms.millSharePercent ?? '' });
      if (terms.millSharePercent) await tap(`oilIs-${terms.oilIs}`);
      change(() => ({ ...inHand(), terms, areCarried: false }));
    } else {
      // A choice that is already made changes nothing.
      await tap(`feeBasis-${inHand().terms.feeBasis}`);
      await fill({ picking });
      change((load) => ({ ...load, picking }));
    }
    await tap('costs-done');
  },
  async weigh() {
    const what = pick(inHand().id ? ['oil'] : ['olives', 'olives', 'oil']);
    const { weighings } = inHand();
    const row = [what === 'oil' ? 2 : 10, pick([22, 25, 26])];
    const unit = what === 'oil' ? pick(['kg', 'L']) : 'kg';
    const tare = pick([weighings[what].tare, 1, 2]);
    await unfold();
    await tapAll('add-up', `addUp-${what}`);
    if (what === 'oil') await tap('addUpUnit-kg');
    if (tare) await fill({ tare: String(tare) });
    if (unit === 'L') await tap('addUpUnit-L');
    await fill({ weighingCount: String(row[0]), weighing: String(row[1]) });
    await tap('weighings-use');
    const list = { rows: [...weighings[what].rows, row], tare, unit };
    change((load) => paper.withWeighings(load, { ...weighings, [what]: list }));
  },
  async restart() {
    await restart(new Date(Date.now() + 60_000).toISOString());
    if (!form || isShown('milling-form')) return;
    // Only a form with nothing new in it may be gone.
    expect(form.load).toEqual(form.opening);
    form = null;
  },
};

const AT_CALCULATOR = {
  async chooseMill() {
    const millName = pick(MILLS);
    await choose('choose-mill', millName);
    calculator = paper.atMill(calculator, millName, diary);
  },
  async clear() {
    await tap('clear');
    calculator = paper.emptyLoad(calculator.oilUnit);
  },
  async toForm() {
    await tap('save-as-milling');
    openForm(calculator, true);
  },
  async addInDiary() {
    await openTab('Diary');
    await tap('add-milling');
    openForm(paper.emptyLoad(calculator.oilUnit));
  },
  async openWaiting() {
    const load = pick(waiting());
    await openTab('Diary');
    await tapRow('waiting-load', load);
    openForm(paper.inMillsUnit(load, diary));
  },
};

const IN_FORM = {
  async nameMill() {
    const millName = pick([...MILLS, ...MILLS, '']);
    await fill({ millName });
    change((load) => ({ ...load, millName }));
  },
  async takeOfferedTerms() {
    await tap('mill-terms');
    change((load) => paper.atMill(load, load.millName, others()));
  },
  async undoReplacedTerms() {
    await tap('terms-undo');
    change((load) => ({ ...load, areCarried: false }));
  },
  async finishOffered() {
    const load = pick(finishable());
    await tapRow('finish-waiting', load);
    change(() => paper.finishedBy(load, inHand()));
  },
  async leave() {
    await tap('back');
    if (isShown('prompt')) await tap('confirm');
    await backAtCalculator();
  },
  async save() {
    const load = inHand();
    const before = storedLoads();
    const questions = [];
    for (await tap('save'); isShown('prompt'); await tap('confirm'))
      questions.push(textOf('prompt'));
    expect(questions.join().includes('another mill’s terms')).toBe(
      paper.isOnAnotherMillsTerms(load, others()),
    );

    const after = storedLoads();
    const id = load.id ?? Object.keys(after).find((each) => !before[each]);
    expect(after).toEqual({ ...before, [id]: expect.objectContaining(recordOf(load)) });

    const saved = paper.asSaved({ ...load, id });
    diary = load.id ? diary.map((each) => (each.id === id ? saved : each)) : [...diary, saved];
    if (form.fromCalculator) calculator = paper.nextAfter(load, diary);
    await backAtCalculator();
  },
};

/** The steps that make sense now, each as often as it should be drawn. */
function nextSteps() {
  const { olivesKg, oilAmount, millName, id, terms, areCarried } = inHand();
  const areReplaced = form && !isDeepStrictEqual(terms, form.load.terms);
  // The Diary tells waiting loads apart by their olives and their mill.
  const isTwin = (load) =>
    load.id !== id && load.olivesKg === olivesKg && load.millName === millName;
  const mayWait = (id || waiting().length < 2) && !waiting().some(isTwin);
  const odds = {
    typeOlives: olivesKg ? 1 : 4,
    typeOil: oilAmount ? 0 : waiting().length * 2,
    typeCosts: areReplaced ? 6 : 1,
    weigh: 3,
    restart: 1,
    ...(form
      ? {
          nameMill: areCarried ? 6 : 2,
          takeOfferedTerms: isShown('mill-terms') ? 3 : 0,
          undoReplacedTerms: areReplaced ? 3 : 0,
          finishOffered: finishable().length > 0 ? 12 : 0,
          leave: 2,
          save: olivesKg && (oilAmount || mayWait) ? 8 : 0,
        }
      : {
          chooseMill: 3,
          clear: 1,
          toForm: olivesKg ? 6 : 1,
          addInDiary: 1,
          openWaiting: waiting().length * (olivesKg ? 4 : 1),
        }),
  };
  return Object.entries(odds).flatMap(([step, times]) => Array(times).fill(step));
}

function storedLoads() {
  const file = new Sqlite(databasePath(), { readonly: true });
  const rows = [
    `select millings.*, amountCl / 100.0 as litresHome from millings join movements on millingId = millings.id`,
    `select *, null as oilAmount, null as litresHome from waitingLoads`,
  ].flatMap((query) => file.prepare(query).all());
  file.close();
  const byId = Object.fromEntries(rows.map((row) => [row.id, row]));
  expect(Object.keys(byId)).toHaveLength(rows.length);
  return byId;
}

/** As rounded to a tenth. */
const about = (figure) => expect.closeTo(figure, 0.99);

function recordOf(load) {
  const { millName, olivesKg, oilAmount, oilUnit, picking, terms } = load;
  const litresHome = oilAmount && about(paper.figuresOf(load).litresHome);
  return { millName, olivesKg, oilAmount, oilUnit, picking, ...terms, litresHome };
}

function expectOnScreen(load) {
  const { olivesKg, oilAmount, oilUnit, millName } = load;
  const costs = paper.costsInWords(load);
  const page = textOf(form ? 'milling-form' : 'calculator').replaceAll(',', '');
  const figureAfter = (label) => Number(page.match(`(?:${label}):? ([\\d.]+)`)?.[1]);

  if (form) expect(typedIn('millName')).toBe(millName);
  else expect(textOf('choose-mill')).toMatch(new RegExp(`^${millName || 'Choose the mill'}`));
  expect(textsOf('finish-waiting')).toHaveLength(finishable().length);

  if (isShown('calculation-summary')) {
    expect(figureAfter('Olives')).toBe(Number(olivesKg));
    if (oilAmount) expect(page).toContain(`: ${oilAmount} ${oilUnit}`);
    expect(textOf('calculation-summary')).toContain(costs.replace(' · ', ' '));
  } else {
    expect([typedIn('olives'), typedIn('oil')]).toEqual([olivesKg ?? '', oilAmount ?? '']);
    expect(screen.getByTestId(`unit-${oilUnit}`)).toBeChecked();
    expect((textOf('costs-summary') ?? '').replace('Last time’s: ', '')).toBe(costs);
  }
  if (!olivesKg || !oilAmount) return;
  const { yieldPercent, litresHome } = paper.figuresOf(load);
  expect(figureAfter('Yield by weight')).toEqual(about(yieldPercent));
  expect(Number(page.match(/(?:To the cellar:|kg ·) ([\d.]+) L/)[1])).toEqual(about(litresHome));
}

/** Whatever became of the form, the calculator has its own weighings and no others. */
async function backAtCalculator() {
  form = null;
  await tapAll('tab-Calculator', 'add-up');
  for (const [what, { rows, unit }] of Object.entries(calculator.weighings)) {
    await tap(`addUp-${what}`);
    expect(textsOf('weighing-row').reverse()).toEqual(
      rows.map(([count, each], index) => `Weighing ${index + 1} ${count} × ${each} ${unit}`),
    );
  }
  await tap('back');
}

test.each(SEEDS)(
  'each load is saved as its form showed it, and leaves the others alone (seed %i)',
  async (seed) => {
    let state = seed;
    pick = (choices) => choices[(state = (state * 48271) % 2147483647) % choices.length];
    diary = FIRST_LOADS.map((load, index) =>
      paper.asSaved({ ...paper.emptyLoad(), id: `first-${index}`, olivesKg: '300', ...load }),
    );
    for (const [index, { id, millName, olivesKg, oilAmount, oilUnit, terms }] of diary.entries()) {
      const visit = { date: `2024-11-1${index}`, millName, olivesKg, oilAmount, oilUnit };
      await enterMilling(servicesOn(), id, { ...visit, ...terms });
    }
    [calculator, form] = [paper.emptyLoad(), null];
    killApp();
    await launch();

    const steps = { ...ANYWHERE, ...AT_CALCULATOR, ...IN_FORM };
    const taken = [];
    try {
      while (taken.length < STEPS) {
        taken.push(pick(nextSteps()));
        await steps[taken.at(-1)]();
        calculator = paper.betweenLoads(calculator, diary);
        expectOnScreen(inHand());
      }
    } catch (cause) {
      throw new Error(`After ${taken.join(', ')}: ${cause.message}`, { cause });
    }
  },
  120_000,
);
