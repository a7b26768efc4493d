import { fill, pickMoment, tap, tapText, textOf, wait } from './app';

export async function choose(fieldTestID: string, label: string | RegExp) {
  await tap(fieldTestID);
  await tapText(label, 'prompt');
}

/** Tapping the current tab again goes back to its first screen. */
export async function openTab(name: string) {
  await tap(`tab-${name}`);
  await tap(`tab-${name}`);
}

/** Fills in a new milling, and stops before Save. */
export async function startMilling({ unit = 'kg', date = '', into = '', ...texts }) {
  await openTab('Diary');
  await tap('add-milling');
  await tap(`unit-${unit}`);
  await fill(texts);
  if (date) await pickMoment('date', date);
  if (into) await choose('destination', into);
}

export async function addMilling(milling) {
  await startMilling(milling);
  await tap('save');
}

export async function addContainer({ type = 'drum', ...texts }) {
  await openTab('Cellar');
  await tap('add-container');
  await tap(`type-${type}`);
  await fill(texts);
  await tap('save');
}

export async function openPlace(name: string) {
  await openTab('Cellar');
  await tap(`place-${name}`);
}

export async function setLevel(name: string, level: string) {
  await openPlace(name);
  await tap('correct-level');
  await fill({ level });
  await tap('save');
}

export async function giveAway(from: string, texts) {
  await openPlace(from);
  await tap('hand-out');
  await fill(texts);
  await tap('save');
}

export async function cellarTotal() {
  await openTab('Cellar');
  return textOf('cellar-total');
}

export async function openMilling(season = '2024/25') {
  await openTab('Diary');
  await tap(`season-${season}`);
  await tap('milling-row');
}

/** Taps each in turn, leaving time for a sheet to close or a file to be written. */
export async function runInSettings(...testIDs: string[]) {
  await openTab('Settings');
  await answer(...testIDs);
}

export async function answer(...testIDs: string[]) {
  for (const testID of testIDs) {
    await tap(testID);
    await wait(1500);
  }
}

export async function tapAll(...testIDs: string[]) {
  for (const testID of testIDs) await tap(testID);
}
