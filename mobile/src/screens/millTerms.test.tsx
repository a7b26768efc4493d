import { screen } from '@testing-library/react-native';

import {
  fill,
  isShown,
  launch,
  pauseTyping,
  pickMoment,
  restart,
  tap,
  tapText,
  textOf,
  textsOf,
  typedIn,
  wait,
} from '../../test/app';
import { backUp, enterMilling, restoreFrom, servicesOn } from '../../test/household';
import { choose, openMilling, startMilling, tapAll } from '../../test/journeys';
import { freshInstall, killApp, phone } from '../../test/phone';

const LOWER = {
  millName: 'Lower mill',
  oilUnit: 'L',
  feeBasis: 'per100Kg',
  millFee: '10',
  millSharePercent: '10',
  oilIs: 'takenHome',
};
const UPPER = { millName: 'Upper mill', feeBasis: 'per100Kg', millFee: '18', minimumFee: '50' };
const FAR = { millName: 'Far mill', millSharePercent: '12' };

/** Opens the app on a diary of these visits, the last one the latest. */
async function launchAfter(...visits) {
  for (const [index, visit] of visits.entries())
    await enterMilling(servicesOn(), `visit-${index}`, { date: `2024-11-1${index}`, ...visit });
  killApp();
  await launch();
}

const chooseMill = (name) => choose('choose-mill', name);
const figures = (...keys) => keys.map((key) => textOf(`result-${key}`));

async function saveAt(millName) {
  await tap('save-as-milling');
  await fill({ millName });
  await tapAll('save', 'tab-Calculator');
}

async function savedCosts() {
  await tap('save');
  await tapAll('tab-Calculator');
  return textOf('choose-mill');
}

test('the share comes off once: a mill’s terms say what its oil figure means', async () => {
  await launch();
  await tapAll('unit-L', 'add-costs', 'feeBasis-per100Kg');
  await fill({ olives: '500', oil: '81', millFee: '10', millSharePercent: '10' });
  await tap('oilIs-takenHome');
  await saveAt('Lower mill');

  await tap('clear');
  await fill({ olives: '500', oil: '81' });
  await tapAll('save-as-milling', 'mill-suggestion');
  expect(textOf('mill-terms')).toBe('Use its last terms · €10.00/q and 10% of the oil');
  await tap('mill-terms');
  expect(textOf('calculation-summary')).toMatch(
    /Oil taken home: 81 L.*16\.5%.*To the cellar: 81 L/,
  );
  expect(isShown('mill-terms')).toBe(false);
});

test('and it does come off at a mill that states all the oil', async () => {
  await launchAfter(LOWER, FAR);
  await chooseMill('Lower mill');
  await fill({ olives: '500', oil: '81' });
  expect(figures('yieldPercent', 'takeHomeL')).toEqual(['16.5%', '81.0 L']);
  await chooseMill('Far mill');
  expect(figures('yieldPercent', 'takeHomeL')).toEqual(['14.8%', '71.3 L']);
  expect(screen.getByTestId('oil').props['aria-label']).toBe('All the oil, L');
});

test('a later load is folded, names all that counts, and is saved at its mill without typing', async () => {
  await launchAfter(LOWER);
  await chooseMill('Lower mill');
  expect([isShown('cost-missing'), isShown('millFee'), textOf('add-costs')]).toEqual([
    false,
    false,
    'Change',
  ]);
  await fill({ olives: '700' });
  expect(textOf('expected-litres')).toContain('take home about 112 L');
  await tapAll('unit-kg', 'add-costs');
  expect(screen.getByTestId('millFee').props.autoFocus).toBe(false);
  await fill({ oil: '126', picking: '160', oilPrice: '12' });
  const ids = screen.getAllByTestId(/^result-/).map(({ props }) => props.testID);
  expect(ids).toEqual([...new Set(ids)]);

  await tap('costs-done');
  const costs = '€10.00/q and 10% of the oil · Picking €160.00 · Price of oil €12.00/L';
  const inLines = costs.replaceAll(' · ', ' ');
  const card =
    '21.8 L/q You take home 126.0 kg · 137.6 L All the oil 140.0 kg · 152.8 L Kg of olives 5.0 per kg · 4.6 per L Cost per litre €1.67';
  expect(textOf('calculator')).toContain(`${card} Lower mill ${costs} Change Save as milling`);
  await tap('save-as-milling');
  expect([typedIn('millName'), isShown('mill-terms')]).toEqual(['Lower mill', false]);
  expect(textOf('calculation-summary')).toContain(`To the cellar: 137.6 L ${inLines}`);
  expect(await savedCosts()).toBe('Lower mill €10.00/q and 10% of the oil · Price of oil €12.00/L');

  await tap('tab-Diary');
  await tapText(/15 Jan 2025/);
  expect(textOf('milling')).toMatch(/^Milling Edit Yield by weight 20\.0%/);
  expect(textOf('milling')).toContain(card);
  expect(textOf('milling-costs')).toBe(inLines);
});

test('an invalid cost keeps the costs open, also after a restart and while it is mended', async () => {
  await launch();
  await tap('add-costs');
  expect(screen.getByTestId('millFee').props.autoFocus).toBe(true);
  await fill({ transport: '-2' });
  await tap('costs-done');
  expect(isShown('problem-transport')).toBe(true);
  await restart();
  await fill({ transport: '2' });
  await tap('costs-done');
  expect([isShown('transport'), textOf('costs-summary')]).toEqual([false, 'Transport €2.00']);
});

test('each known mill shows what this load would be charged, as choosing it does', async () => {
  await launchAfter(
    { millName: 'Old press', feeBasis: 'perKg', millFee: '0.15', date: '2023-11-01' },
    { millName: 'By the bill', millFee: '144' },
    UPPER,
    { millName: 'UPPER  MILL', oilAmount: null },
    LOWER,
  );
  await fill({ olives: '700', oil: '126' });
  await tap('choose-mill');
  expect(textsOf(/^choice-/)).toEqual([
    'Lower mill €70.00 and 15.3 L €10.00/q and 10% of the oil',
    'UPPER MILL €126.00 €18.00/q, at least €50.00',
    'By the bill No terms saved',
    'Old press €105.00 2023/24: €0.15/kg olives',
    'Another mill',
  ]);
  await tap('choice-lowermill');
  await tap('add-costs');
  expect([textOf('billed-fee'), textOf('result-keptL')]).toEqual(['€70.00', '15.3 L']);
  await tap('costs-done');
  await chooseMill('Old press');
  expect(textOf('choose-mill')).toBe('Old press 2023/24: €0.15/kg olives');
  await chooseMill('Another mill');
  expect([typedIn('millFee'), typedIn('olives'), isShown('result-costPerLitre')]).toEqual([
    '',
    '700',
    false,
  ]);
});

describe('a load carried over from Upper mill', () => {
  beforeEach(async () => {
    await launchAfter(FAR, UPPER);
    await chooseMill('Upper mill');
    await fill({ olives: '500', oil: '80' });
  });

  test('takes the terms of the mill that is named, across a restart', async () => {
    await tap('save-as-milling');
    await fill({ millName: 'Far' });
    expect(textOf('terms-replaced')).toContain('taken off');
    await tap('mill-suggestion');
    await restart();
    expect(textOf('terms-replaced')).toBe(
      'Now on this mill’s terms: 12% of the oil Go back to €18.00/q, at least €50.00',
    );
    expect(textOf('calculation-summary')).not.toContain('€');
    expect(await savedCosts()).toBe('Far mill 12% of the oil');
  });

  test('is not saved at another mill before the diary has answered', async () => {
    phone.delay = () => new Promise((resume) => setTimeout(resume, 2000));
    await tap('save-as-milling');
    await fill({ millName: 'Far mill' });
    expect(screen.getByTestId('save')).toBeDisabled();
    phone.delay = async () => {};
    await wait(4000);
    expect(await savedCosts()).toBe('Far mill 12% of the oil');
  });

  test('gets its terms back with one tap, and Save then asks', async () => {
    await tap('save-as-milling');
    await fill({ millName: 'FAR  mill' });
    await tapAll('terms-undo', 'save');
    expect(textOf('prompt')).toContain('came from Upper mill: €18.00/q, at least €50.00');
    await tapAll('cancel', 'mill-terms');
    expect(await savedCosts()).toBe('Far mill 12% of the oil');
  });

  test('keeps terms that were changed for it, and Save asks', async () => {
    await tap('add-costs');
    await fill({ millFee: '19' });
    await tap('save-as-milling');
    await fill({ millName: 'New mill' });
    expect(isShown('terms-replaced')).toBe(false);
    await tapAll('save', 'confirm', 'tab-Calculator');
    expect([textOf('choose-mill'), isShown('millFee')]).toEqual([
      'New mill €19.00/q, at least €50.00',
      false,
    ]);
  });

  test('entered late at an old rate, leaves the mill on its latest terms', async () => {
    await tap('add-costs');
    await fill({ millFee: '15' });
    await tap('save-as-milling');
    await pickMoment('date', '2023-11-01');
    expect(await savedCosts()).toBe('Upper mill €18.00/q, at least €50.00');
  });

  test('loses its terms with the currency, and its mill with Clear', async () => {
    await tap('tab-Settings');
    await choose('setting-currency', 'TRY');
    await tap('tab-Calculator');
    expect([textOf('choose-mill'), isShown('result-costPerLitre')]).toEqual(['Upper mill', false]);
    await tap('save-as-milling');
    expect(isShown('mill-terms')).toBe(false);
    await tapAll('back', 'clear');
    expect(textOf('choose-mill')).toBe('Choose the mill');
  });
});

test('terms saved without a mill are last time’s', async () => {
  await launch();
  await tapAll('add-costs', 'feeBasis-per100Kg');
  await fill({ olives: '500', oil: '80', millFee: '18' });
  await saveAt('');
  await restart('2025-10-20T10:00');
  expect(textOf('costs-summary')).toBe('Last time’s, 2024/25: €18.00/q');
});

test('a saved milling keeps its terms under another name, and a waiting load is offered its mill’s', async () => {
  await launchAfter(UPPER, { millName: 'Upper mill', oilAmount: null });
  await tapAll('tab-Diary', 'waiting-load');
  await fill({ oil: '80' });
  await tap('mill-terms');
  expect(textOf('result-costPerLitre')).toBe('€1.03');
  await tapAll('back', 'confirm');

  await openMilling();
  await tap('edit');
  await fill({ millName: 'Far mill' });
  expect(textOf('costs-summary')).toBe('€18.00/q, at least €50.00');
  await tap('save');
  expect(textOf('prompt')).toContain('Save with another mill’s terms?');
});

test('a rate on the oil is saved, backed up, edited, and held against the next in lira', async () => {
  phone.locales = [{ languageCode: 'en', currencyCode: 'TRY' }];
  await launch();
  await tapAll('add-costs', 'feeBasis-perOilKg');
  await fill({ olives: '500', oil: '100', millFee: '22' });
  expect(screen.getByTestId('millFee').props['aria-label']).toBe('Mill fee, TRY/kg oil');
  expect(textOf('billed-fee')).toBe('TRY 2,200.00');
  await saveAt('Village mill');

  await screen.unmountAsync();
  killApp();
  jest.useRealTimers();
  const backup = await backUp(servicesOn());
  freshInstall();
  phone.locales = [{ languageCode: 'en', currencyCode: 'TRY' }];
  await restoreFrom(servicesOn(), backup);
  await launchAfter();
  await openMilling();
  await tapAll('edit', 'add-costs');
  expect(screen.getByTestId('feeBasis-perOilKg')).toBeChecked();
  await tap('back');

  await startMilling({ olives: '500', oil: '100' });
  await tapAll('add-costs', 'feeBasis-perOilKg');
  await fill({ millFee: '950' });
  await pauseTyping();
  expect(textOf('result-unusualFee')).toMatch(
    /TRY 190\.00 for each kg.*last time it was TRY 4\.40/,
  );
  await tap('fix-cents');
  expect(textOf('billed-fee')).toBe('TRY 950.00');
});
