import { writeFileSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import cases from '../../../core/test/calculator-cases.json';
import fees from '../../../core/test/fee-cases.json';
import receipts from '../../../core/test/receipt-cases.json';
import {
  crash,
  fill,
  isShown,
  leaveApp,
  launch,
  leave,
  pauseTyping,
  restart,
  tap,
  textOf,
  typedIn,
  wait,
} from '../../test/app';
import { addMilling, choose, openMilling, tapAll } from '../../test/journeys';
import { databasePath, phone } from '../../test/phone';

const speak = (languageCode, currencyCode = 'EUR') => {
  phone.locales = [{ languageCode, currencyCode }];
};

test('acceptance 2: 500 kg of olives and 80 kg of oil show 16.0% and 17.5 L/q', async () => {
  await launch();
  await fill({ olives: '500', oil: '80' });
  expect(textOf('result-yieldPercent')).toBe('16.0%');
  expect(textOf('result-litresPer100Kg')).toBe('17.5 L/q');
});

test('acceptance 3: 87.3 L is about 80.0 kg and 16.0%', async () => {
  await launch();
  await fill({ olives: '500', oil: '80' });
  await tap('unit-L');
  expect(typedIn('oil')).toBe('80');
  await fill({ oil: '87.3' });
  expect(textOf('result-oilKg')).toBe('80.0 kg');
  expect(textOf('result-yieldPercent')).toBe('16.0%');
});

test('acceptance 4: 87.3 L and a mill fee of 60 cost 0.69 a litre', async () => {
  await launch();
  await tap('unit-L');
  expect(isShown('millFee')).toBe(false);
  await tap('add-costs');
  await fill({ oil: '87.3', millFee: '60' });
  expect(textOf('result-costPerLitre')).toBe('€0.69');
});

const CHOICES = ['unit', 'yieldBasis', 'feeBasis', 'oilPriceUnit'];

async function enter({ olivesKg, oilIs, ...given }) {
  await tapAll(
    'clear',
    'add-costs',
    ...CHOICES.filter((id) => given[id]).map((id) => `${id}-${given[id]}`),
  );
  await fill({
    olives: olivesKg,
    ...Object.fromEntries(Object.entries(given).filter(([id]) => !CHOICES.includes(id))),
  });
  if (oilIs) await tap(`oilIs-${oilIs}`);
  await pauseTyping();
}

test.each([
  ['calculator', cases.results],
  ['receipt', receipts.results],
  ['fee', fees.results],
])('every shared %s case shows its figures, and no others', async (_file, results) => {
  const keys = [...new Set(results.flatMap(({ shown }) => Object.keys(shown)))];
  await launch();
  for (const { given, shown } of results) {
    await enter(given);
    const onScreen = keys.map((key) => [
      key,
      key.startsWith('unusual')
        ? isShown(`result-${key}`)
        : textOf(`result-${key}`)?.replace(/[^\d.]/g, ''),
    ]);
    expect(Object.fromEntries(onScreen)).toEqual(shown);
  }
});

test.each([16, 19])('receipt case %i is saved, and reads the same on edit', async (index) => {
  const { given, shown } = receipts.results[index];
  await launch();
  await enter(given);
  await tapAll('save-as-milling', 'save');
  await restart();
  await tap('add-costs');
  expect([typedIn('picking'), typedIn('oilPrice')]).toEqual(['', given.oilPrice]);
  await openMilling();
  for (const step of ['milling', 'milling-form']) {
    expect(isShown(step)).toBe(true);
    for (const key of ['oilL', 'takeHomeL', 'costPerLitre', 'takeHomeValue']) {
      expect(textOf(`result-${key}`).replace(/[^\d.]/g, '')).toBe(shown[key]);
    }
    if (step === 'milling') await tapAll('edit', 'add-costs');
  }
  expect([typedIn('oil'), typedIn('picking')]).toEqual([given.oil, given.picking]);
});

test.each([
  ['es', 'weight', '25,7 kg'],
  ['fr', 'litres', '23,5 kg'],
])(
  'in %s a pasted per cent is a yield by %s, and the other choice is remembered',
  async (language, basis, oilKg) => {
    speak(language);
    await launch();
    await fill({ olives: '120', oil: '21,4 %' });
    expect(screen.getByTestId(`yieldBasis-${basis}`)).toBeChecked();
    expect([textOf('result-oilKg'), isShown('industrial-hint')]).toEqual([oilKg, true]);
    const other = basis === 'weight' ? 'yieldBasis-litres' : 'yieldBasis-weight';
    await tapAll(other, 'clear');
    await restart();
    expect(screen.getByTestId(other)).toBeChecked();
  },
);

test('where the cost per litre would be, it says what is missing or what was paid in oil', async () => {
  await launch();
  await tapAll('add-costs', 'feeBasis-per100Kg');
  await fill({ oil: '248', millFee: '18' });
  expect(textOf('cost-missing')).toBe('Missing: Olives');
  await fill({ olives: '1240', transport: '-2' });
  expect(textOf('cost-missing')).toBe('Check: Transport');
  await fill({ millFee: '', transport: '', millSharePercent: '9' });
  expect(textOf('paid-in-oil')).toBe('24.4 L');
  expect(textOf('calculator')).not.toContain('Cost per litre');
});

test('an unusual fee gets a note, the other bases as one tap, and a question', async () => {
  await launch();
  await tapAll('unit-L', 'add-costs', 'feeBasis-perKg');
  await fill({ olives: '22', oil: '3.3', millFee: '46' });
  await pauseTyping();
  expect(textOf('result-unusualFee')).toMatch(
    /€46\.00 for each kg.*€0\.46\/kg olives: you pay €10\.12 In total: €46\.00 €46\.00\/q: you pay €10\.12$/,
  );
  await tapAll('save-as-milling', 'save');
  expect(textOf('prompt')).toContain('Save with this fee?');
  await tapAll('cancel', 'fix-per100Kg', 'save', 'milling-row');
  expect(textOf('result-costPerLitre')).toBe('€3.07');
});

test('a yield just past the range is never warned of as one within it', async () => {
  await launch();
  await fill({ olives: '100', oil: '35.02' });
  await pauseTyping();
  expect(textOf('result-unusualYield')).toContain('This gives 35.02%.');
  await tapAll('save-as-milling', 'save');
  expect(textOf('prompt')).toContain('Save a yield of 35.02%?');
});

test('olives in quintals convert, or are offered where the bare number is refused', async () => {
  await launch();
  await fill({ olives: '2,88 q', oil: '45' });
  expect([textOf('reading-olives'), textOf('result-yieldPercent')]).toEqual([
    'Olives: read as 288 kg',
    '15.6%',
  ]);
  await fill({ olives: '0,8', oil: '12' });
  await pauseTyping();
  await tap('fix-quintals');
  expect(textOf('result-yieldPercent')).toBe('15.0%');
});

test('a change of language keeps every reading', async () => {
  speak('it');
  await launch();
  await tap('add-costs');
  await fill({ olives: '8000', oil: '1200', millFee: '1.480' });
  await tap('tab-Settings');
  await choose('setting-language', 'English');
  await restart();
  await tap('add-costs');
  expect(textOf('result-totalCost')).toBe('€1,480.00');
});

test('with a diary, olives alone give the litres to expect, and both weights the average', async () => {
  await launch();
  await fill({ olives: '288' });
  expect(isShown('expected-litres')).toBe(false);
  await addMilling({ olives: '100', oil: '30', date: '2023-11-01' });
  await addMilling({ olives: '500', oil: '77' });
  await tap('tab-Calculator');
  expect(textOf('expected-litres')).toBe('Expect about 48 L, at your 2024/25 average of 15.4%.');
  await fill({ oil: '50' });
  expect([textOf('season-average'), isShown('expected-litres')]).toEqual(['15.4%', false]);
});

test('Clear can be undone, also after taps that enter nothing, until something else is typed', async () => {
  await launch();
  await tap('add-costs');
  await fill({ olives: '500', oil: '80', millFee: '60' });
  await tapAll('clear', 'clear', 'unit-kg', 'unit-L', 'add-costs', 'feeBasis-total', 'undo-clear');
  expect(textOf('result-costPerLitre')).toBe('€0.69');
  await tap('clear');
  await fill({ olives: '1' });
  expect(isShown('undo-clear')).toBe(false);
});

test.each([
  ['typing pauses', () => wait(300)],
  ['the field is left', () => leave('olives')],
  ['the app is left', leaveApp],
])('the draft is stored once, when %s', async (_when, trigger) => {
  await launch();
  let writes = 0;
  phone.beforeSql = (sql) => void (writes += Number(sql.startsWith('replace')));
  for (const olives of ['5', '50', '500']) await fill({ olives });
  await trigger();
  await crash();
  expect([typedIn('olives'), writes]).toEqual(['500', 1]);
});

test.each([
  ['it', 'EUR', '16,0%', '17,5 L/q', '1,15 €'],
  ['es', 'EUR', '16,0 %', '17,5 L/100 kg', '1,15 €'],
  ['el', 'EUR', '16,0%', '17,5 L/100 kg', '1,15 €'],
  ['pt', 'EUR', '16,0%', '17,5 L/100 kg', '1,15 €'],
  ['fr', 'EUR', '16,0 %', '17,5 L/100 kg', '1,15 €'],
  ['hr', null, '16,0 %', '17,5 L/100 kg', '1,15 €'],
  ['tr', 'TRY', '%16,0', '17,5 L/100 kg', '₺1,15'],
  ['de', 'GBP', '16.0%', '17.5 L/q', '£1.15'],
])('a phone set to %s and %s gets local formats', async (language, currency, ...expected) => {
  speak(language, currency);
  await launch();
  await tap('add-costs');
  await fill({ olives: '250', oil: '40', millFee: '50' });
  const keys = ['yieldPercent', 'litresPer100Kg', 'costPerLitre'];
  expect(keys.map((key) => textOf(`result-${key}`))).toEqual(expected);
});

test('text with two readings shows the one taken and offers the other, untouched', async () => {
  speak('it');
  await launch();
  await fill({ olives: '1.250' });
  expect(textOf('reading-olives')).toBe('Olive: letto come 1250 kg Usa 1,25');
  await fill({ oil: '187,5' });
  expect([textOf('result-yieldPercent'), textOf('reading-olives')]).toEqual([
    '15,0%',
    'Olive: letto come 1250 kg',
  ]);

  await fill({ oil: '0,5' });
  await tap('alternative-olives');
  expect(textOf('reading-olives')).toBe('Olive: letto come 1,25 kg Usa 1250');
  expect(textOf('result-yieldPercent')).toBe('40,0%');
  expect(typedIn('olives')).toBe('1.250');
});

test('swapped weights with a thousands mark say how they were read, and can be swapped back', async () => {
  speak('it');
  await launch();
  await fill({ olives: '200', oil: '1.250' });
  await pauseTyping();
  expect(textOf('reading-oil')).toBe('Olio: letto come 1,25 kg');
  await tap('fix-swapped');
  expect([typedIn('olives'), textOf('result-yieldPercent')]).toEqual(['1250', '16,0%']);
});

test('bad text gets its cause and leaves no stale figure; unfinished text waits', async () => {
  await launch();
  await fill({ olives: '500', oil: '80' });
  await fill({ olives: '100001' });
  expect(textOf('problem-olives')).toBe('Olives: must be from 1 to 100,000 kg.');
  expect(isShown('result-yieldPercent')).toBe(false);
  expect(textOf('result-oilL')).toBe('87.3 L');

  await fill({ olives: '5 lb', oil: '0,' });
  await pauseTyping();
  expect(textOf('problem-olives')).toContain('only the number, in kg');
  expect(isShown('problem-oil')).toBe(false);
  await leave('oil');
  expect(textOf('problem-oil')).toBe('Oil: must be from 0.1 to 50,000 kg.');
});

test('a field follows a reading that changes while its text does not', async () => {
  await launch();
  const isMarked = (id) => screen.getByTestId(id).props['aria-invalid'];
  await fill({ olives: '500', oil: '80' });
  await tap('unit-percent');
  expect([isMarked('oil'), isShown('problem-oil')]).toEqual([true, true]);
  await tap('unit-kg');
  expect([isMarked('oil'), isShown('problem-oil')]).toEqual([false, false]);

  await fill({ olives: '0' });
  expect(isMarked('olives')).toBe(false);
  await leave('olives');
  expect([isMarked('olives'), isShown('problem-olives')]).toEqual([true, true]);
});

test('the unusual-yield note waits for a pause, each time', async () => {
  await launch();
  await fill({ olives: '500', oil: '8' });
  await wait(600);
  expect(textOf('result-yieldPercent')).toBe('1.6%');
  expect(isShown('result-unusualYield')).toBe(false);
  await pauseTyping();
  expect(textOf('result-unusualYield')).toContain('between 5% and 35%');

  await fill({ oil: '8.5' });
  await fill({ oil: '8' });
  expect(isShown('result-unusualYield')).toBe(false);
});

test.each([
  ['quintals', '8000', '500'],
  ['swapped', '500', '80'],
])('one tap mends weights that were %s', async (slip, olives, oil) => {
  await launch();
  await fill({ olives: '80', oil: '500' });
  await pauseTyping();
  expect(textOf('result-unusualYield')).toMatch(/Swap.*Quintals\?/);
  await tap(`fix-${slip}`);
  await pauseTyping();
  expect([typedIn('olives'), typedIn('oil')]).toEqual([olives, oil]);
  expect(isShown('result-unusualYield')).toBe(false);
});

test('a rate shows the fee it comes to; its minimum counts only while on screen', async () => {
  await launch();
  await tap('add-costs');
  await tap('feeBasis-per100Kg');
  await fill({ olives: '150', oil: '21', millFee: '25', minimumFee: '50', transport: '10' });
  expect([textOf('billed-fee'), textOf('result-totalCost')]).toEqual(['€50.00', '€60.00']);
  await tap('feeBasis-total');
  expect(isShown('minimumFee')).toBe(false);
  expect(textOf('result-totalCost')).toBe('€35.00');
});

test('what was typed survives a tab change and a restart; Clear keeps only the unit', async () => {
  await launch();
  await tap('unit-L');
  await tap('add-costs');
  await fill({ olives: '500', oil: '87,3', transport: '60' });
  await tap('tab-Settings');
  await tap('tab-Calculator');
  expect(typedIn('oil')).toBe('87,3');

  await restart();
  expect(textOf('result-costPerLitre')).toBe('€0.69');
  await tap('add-costs');
  await fill({ transport: '' });
  expect(isShown('transport')).toBe(true);

  await tap('clear');
  await restart();
  expect([typedIn('olives'), typedIn('oil'), isShown('transport')]).toEqual(['', '', false]);
  expect(screen.getByTestId('unit-L')).toBeChecked();
});

test('a screen reader hears the results once, when typing pauses', async () => {
  await launch();
  await fill({ olives: '500', oil: '8' });
  await fill({ oil: '80' });
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  await pauseTyping();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Yield by weight: 16.0%. Litres per quintal: 17.5.'],
  ]);
});

test('language and currency can be changed, reach the keypad, and are remembered', async () => {
  await launch();
  await tap('tab-Settings');
  await tap('setting-language');
  await tap('choice-tr');
  await tap('setting-currency');
  expect(textOf('choice-TRY')).toBe('TRY (₺) Türk lirası');
  await tap('choice-TRY');
  await restart();
  await tap('add-costs');
  await fill({ oil: '40', millFee: '50' });
  expect(textOf('result-costPerLitre')).toBe('₺1,15');
  expect(screen.getByTestId('olives').props).toMatchObject({
    inputMode: 'decimal',
    inputAccessoryViewButtonLabel: 'İleri',
  });
  expect(screen.getByTestId('oil').props.inputAccessoryViewButtonLabel).toBe('Bitti');
});

test('a damaged database is reported and left untouched, and the calculator works', async () => {
  const damaged = 'not a database, but someone’s only copy of something'.repeat(20);
  mkdirSync(path.dirname(databasePath()), { recursive: true });
  writeFileSync(databasePath(), damaged);
  await launch();
  await fill({ olives: '500', oil: '80' });
  expect(textOf('result-yieldPercent')).toBe('16.0%');
  expect(textOf('failure')).toContain('is damaged');
  expect(readFileSync(databasePath(), 'utf8')).toBe(damaged);
});

test('storage that hangs does not keep the calculator away, or undo typing later', async () => {
  await launch();
  await fill({ olives: '111' });
  let open;
  phone.beforeOpen = () => new Promise((resolve) => (open = resolve));
  await restart();
  await wait(3000);
  await fill({ olives: '500', oil: '80' });
  open();
  await wait();
  expect(textOf('result-yieldPercent')).toBe('16.0%');
});
