import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { fill, isShown, launch, restart, tap, textOf, textsOf, typedIn } from '../../test/app';
import { cellarTotal, tapAll } from '../../test/journeys';
import { databasePath } from '../../test/phone';
import { MIGRATIONS } from '../services/database/migrations';

// Release 1.1 wrote these through its own screens, after one milling of 81 L at Lower mill. Its
// calculator holds the next load's crates, under the open form of a waiting load with its cans.
const fixture = (name, version = 2) =>
  readFileSync(path.join(__dirname, `../../test/fixtures/version-${version}`, name));
const OPEN_FORMS = JSON.parse(fixture('open-forms.json').toString());

const TERMS = '€18.00/q, at least €50.00 and 10% of the oil';
const CRATES = '21.5 kg, 10 × 26.5 kg = 270 kg';

function install(preferences = {}) {
  const file = new Sqlite(fixture('with-drafts.db'));
  for (const [key, value] of Object.entries(preferences))
    file.prepare('replace into preferences values (?, ?)').run(key, JSON.stringify(value));
  mkdirSync(path.dirname(databasePath()), { recursive: true });
  writeFileSync(databasePath(), file.serialize());
  return launch();
}

/** The lists of olives and of oil that Add up has for the load on screen. */
async function weighings() {
  if (isShown('calculation-summary')) await tap('calculation-summary');
  await tap('add-up');
  const lists = [];
  for (const weighed of ['olives', 'oil']) {
    await tap(`addUp-${weighed}`);
    const rows = textsOf('weighing-row').map((row) => row.replace(/^Weighing \d+ /, ''));
    lists.push(rows.length > 0 ? `${rows.join(', ')} = ${textOf('weighings-total')}` : null);
  }
  await tap('back');
  return lists;
}

test('a carried rate and share still count, are named, and are saved with the load', async () => {
  await install({ parkedForm: null });
  expect(textOf('costs-summary')).toBe(`Last time’s: ${TERMS}`);
  expect(
    ['yieldPercent', 'takeHomeL', 'costPerLitre'].map((key) => textOf(`result-${key}`)),
  ).toEqual(['17.0%', '45.0 L', '€1.11']);
  await tapAll('save-as-milling', 'save');
  expect([textOf('season-totalCost'), await cellarTotal()]).toEqual(['€140.00', '126 L']);
});

test('a waiting load’s open form takes its cans, and leaves the calculator its crates', async () => {
  await install();
  expect([typedIn('olives'), typedIn('oil'), typedIn('millName')]).toEqual([
    '288',
    '50',
    'Upper mill',
  ]);
  expect(await weighings()).toEqual([null, '2 × 25 L = 50 L']);
  await tap('save');
  await restart();
  expect([typedIn('olives'), typedIn('oil'), isShown('waiting-line')]).toEqual([
    '270',
    '45',
    false,
  ]);
  expect(await weighings()).toEqual([CRATES, null]);
  expect(await cellarTotal()).toBe('131 L');
});

test('a form from the calculator has its crates and its terms, and saving it ends the load', async () => {
  await install(OPEN_FORMS.fromCalculator);
  expect(textOf('calculation-summary')).toContain(`${TERMS} Cost per litre: €1.11`);
  expect(await weighings()).toEqual([CRATES, null]);
  await tapAll('save', 'tab-Calculator');
  expect([typedIn('olives'), textOf('choose-mill')]).toEqual(['', `Upper mill ${TERMS}`]);
  expect(await weighings()).toEqual([null, null]);
});

test('crates that filled a form from the Diary are that form’s, and end with it', async () => {
  await install(OPEN_FORMS.fromDiary);
  expect([typedIn('olives'), isShown('costs-summary')]).toEqual(['270', false]);
  expect(await weighings()).toEqual([CRATES, null]);
  await tapAll('back', 'confirm', 'add-up');
  await fill({ weighingCount: '10', weighing: '25' });
  expect([textOf('weighings-total'), textOf('last-tare')]).toEqual([
    '250 kg',
    'Use the last tare, 1.5 kg',
  ]);
});

const ODD_VALUES = ['null', '7', '-9223372036854775808', '"many"', '[]', '[1,"a",{}]', '{}'];
const BROKEN_TEXTS = ['', '{"draft"', 'undefined'];

/** Puts each odd value at each place in what is stored, and gives those that stop the migration. */
function whatStopsMigration(version) {
  const steps = MIGRATIONS.slice(version)
    .map((step) => step())
    .join('\n');
  const bytes = fixture('with-drafts.db', version);
  // A file that was in WAL mode cannot be opened from memory.
  const file = new Sqlite(bytes.fill(1, 18, 20));
  const places = file
    .prepare('select preferences.key, fullkey from preferences, json_tree(preferences.json)')
    .all();
  const damages = places.flatMap(({ key, fullkey }) =>
    [
      ...ODD_VALUES.map((value) => `json_set(json, '${fullkey}', json('${value}'))`),
      ...(fullkey === '$' ? BROKEN_TEXTS.map((text) => `'${text}'`) : []),
    ].map((json) => `update preferences set json = ${json} where key = '${key}';`),
  );
  expect(damages.length).toBeGreaterThan(200);

  return damages.flatMap((damage) => {
    try {
      file.exec(`begin; ${damage} ${steps}`);
      return [];
    } catch (error) {
      return `${damage} ${error.message}`;
    } finally {
      file.exec('rollback');
    }
  });
}

test('no odd or broken value stops the migration from version 1', () =>
  expect(whatStopsMigration(1)).toEqual([]));

test('no odd or broken value stops the migration from version 2', () =>
  expect(whatStopsMigration(2)).toEqual([]));
