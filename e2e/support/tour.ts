import { readFileSync } from 'node:fs';

import {
  addContainer,
  addMilling,
  attachReceipt,
  choose,
  download,
  openTab,
  pickProvince,
  save,
  seedPool,
  upload,
  weigh,
} from './journeys';
import { expect, type App } from './test';

/** Waits for the element that shows the screen is ready, then inspects it under a name. */
type Look = (name: string, readyTestId: string) => Promise<void>;

async function emptyScreens(app: App, look: Look) {
  await look('calculator-empty', 'olives');
  await app.tap('tab-Diary');
  await look('diary-empty', 'blank-slate');
  await app.tap('tab-Cellar');
  await look('cellar-empty', 'blank-slate');
  await app.tap('place-unassigned');
  await look('unassigned-empty', 'place-level');
  await app.tap('tab-Area');
  await look('area-first-use', 'search');
  await app.tap('cancel');
  await look('area-skipped', 'no-comparison');
}

async function receipts(app: App, look: Look) {
  await app.tap('tab-Calculator', 'add-up');
  await app.tap('weighing');
  await weigh(app, '22', '21,5', '23');
  await app.fill({ tare: '1,8' });
  await look('add-up', 'weighing-row');
  await app.get('weighing-mend').first().click();
  await look('add-up-mending', 'weighing-row');
  await app.tap('weighings-use', 'unit-percent');
  await app.fill({ oil: '21,4' });
  await look('calculator-stated', 'industrial-hint');
  await app.tap('unit-kg', 'add-costs');
  await app.fill({ olives: '1240', oil: '225,7', millSharePercent: '9', oilPrice: '4,80' });
  await app.tap('oilIs-takenHome');
  await look('calculator-paid-in-oil', 'stray-olives');
  await app.tap('feeBasis-perOilKg');
  await app.fill({ millFee: '0,6' });
  await look('calculator-fee-on-oil', 'billed-fee');
  await app.tap('feeBasis-perKg');
  await app.fill({ millFee: '46' });
  // A fee in lira is never judged.
  if (!(await app.get('result-costPerLitre').innerText()).includes('₺')) {
    await look('calculator-unusual-fee', 'result-unusualFee');
  }
  await app.tap('clear');
  await look('calculator-cleared', 'undo-clear');
}

async function calculatorAndForm(app: App, look: Look) {
  await app.fill({ olives: '80', oil: '500' });
  await look('calculator-unusual', 'result-unusualYield');
  await app.tap('add-costs', 'feeBasis-per100Kg');
  await app.fill({
    olives: '1.250',
    oil: '187,5',
    millFee: '18,50',
    transport: '-2',
    millSharePercent: '10',
  });
  await look('calculator-problem', 'problem-transport');
  await app.fill({ picking: '400', transport: '20', oilPrice: '12,5' });
  await look('calculator-costs', 'result-costPerLitre');
  await app.tap('costs-done');
  await look('calculator-folded', 'costs-summary');

  await app.tap('save-as-milling');
  await app.fill({
    date: '2024-11-10',
    millName: 'Frantoio Sociale Cooperativo',
    notes: 'Coratina, Ogliarola',
  });
  await attachReceipt(app);
  await app.tap('share');
  await look('milling-form', 'open-photo');
  await app.tap('back');
  await look('leave-form', 'prompt');
  await app.tap('cancel', 'save');
  await look('province-picker', 'search');
  await pickProvince(app, 'bari', 'IT-BA');
}

async function diary(app: App, look: Look) {
  await app.tap('milling-row');
  await look('milling', 'open-photo');
  await app.tap('open-photo');
  await look('receipt', 'receipt');
  await app.tap('back', 'delete');
  await look('delete-milling', 'prompt');
  await app.tap('cancel');
  await addMilling(app, { olives: '640', oil: '92', date: '2023-11-04' });
  await addMilling(app, { olives: '320', oil: '54', date: '2024-12-01' });
  await look('season', 'season-total');
  await app.tap('tab-Calculator');
  await app.fill({ olives: '288' });
  await look('calculator-expected', 'expected-litres');
  await app.tap('choose-mill');
  await look('mills', 'prompt');
  await app.tap('cancel', 'save-as-milling');
  await app.fill({ millName: 'Oleificio' });
  await look('waiting-form', 'terms-undo');
  await save(app);
  await look('diary', 'waiting-load');
  await app.page.clock.fastForward(15 * 86_400_000);
  await look('diary-backup-due', 'backup-nudge');
  await app.tap('waiting-load', 'share');
  await app.fill({ oil: '45', millName: 'Frantoio Sociale Cooperativo' });
  await look('waiting-load', 'mill-terms');
  await app.tap('mill-terms', 'add-costs');
  await app.fill({ millFee: '19', millName: 'Oleificio' });
  await app.tap('save');
  await look('another-mills-terms', 'prompt');
  await app.tap('cancel', 'back', 'confirm', 'tab-Calculator', 'add-up');
  await app.fill({ weighing: '288' });
  await look('add-up-last-tare', 'last-tare');
  await app.tap('back');
  await look('add-up-leave', 'prompt');
  await app.tap('cancel', 'weighings-use');
  await app.fill({ oil: '45' });
  await app.tap('save-as-milling');
  await look('finish-offer', 'finish-waiting');
  await app.tap('back');
}

async function cellar(app: App, look: Look) {
  await openTab(app, 'Cellar');
  await app.tap('add-container', 'save');
  await look('container-form', 'invalid');
  await app.tap('back');
  await addContainer(app, { name: 'Inox', capacity: '200' });
  await addContainer(app, { name: 'Damigiana', type: 'demijohn', capacity: '54' });

  await app.tap('transfer', 'isRacking');
  await app.fill({ litres: '300' });
  await app.tap('save');
  await look('transfer-form', 'failure');
  await app.fill({ litres: '150', sediment: '2,5', date: '2024-12-02' });
  await save(app);
  await app.tap('hand-out', 'kind-sale');
  await choose(app, 'from', 'Inox');
  await app.fill({ litres: '15', pricePerL: '12', recipient: 'Trattoria' });
  await look('hand-out-form', 'pricePerL');
  await save(app);
  await look('cellar', 'racking-banner');
  await app.tap('place-Inox');
  await look('container', 'history-sale');
  await app.tap('correct-level');
  await app.fill({ level: '20', date: '2024-09-01' });
  await look('level-form', 'level-result');
  await app.tap('back', 'confirm', 'mark-racked');
  await look('container-racked', 'undo-racked');
  await app.tap('history-transfer', 'delete');
  await look('delete-movement', 'prompt');
  await app.tap('cancel', 'back', 'back', 'cellar-history');
  await look('history', 'history-sale');
}

async function lateRecords(app: App, look: Look) {
  await openTab(app, 'Cellar');
  await app.tap('place-Inox', 'correct-level');
  await app.fill({ level: '120' });
  await save(app);
  await app.tap('hand-out');
  await app.fill({ litres: '140', date: '2024-12-01' });
  await app.tap('save');
  await look('late-gift-refused', 'failure');
  await app.fill({ date: '2024-12-20' });
  await expect(app.get('measured-later')).toBeInViewport();
  await look('late-gift', 'measured-later');
  await app.tap('save');
  await look('late-gift-question', 'prompt');
  await app.tap('cancel', 'back', 'confirm');

  await openTab(app, 'Diary');
  await app.tap('add-milling', 'unit-L');
  await app.fill({ olives: '360', oil: '60', date: '2024-12-10' });
  await choose(app, 'destination', 'Inox');
  await app.tap('save');
  await look('late-milling-refused', 'went-in-later');
  await app.fill({ olives: '240', oil: '40' });
  await app.tap('save');
  await look('late-milling-question', 'prompt');
  await app.tap('went-in-later');
  await app.get('save').waitFor({ state: 'hidden' });
  await openTab(app, 'Cellar');
  await app.tap('place-Inox');
  await look('container-measured', 'history-adjust');
  await app.get('history-milling').click();
  await app.tap('edit');
  await look('milling-oil-day', 'oil-date');
  await app.tap('back');
}

async function areaAndSettings(app: App, look: Look) {
  await app.tap('tab-Area');
  await look('area-few', 'not-enough');
  await seedPool(app, 'IT-BA', [12, 14.5, 16.4, 18, 20]);
  await app.tap('tab-Settings');
  await look('settings', 'pending-count');
  await app.tap('setting-language');
  await look('language-picker', 'prompt');
  await app.tap('cancel', 'setting-currency');
  await look('currency-picker', 'choice-TRY');
  await app.tap('cancel', 'tab-Area');
  await look('area', 'province-median');
}

async function backupAndRestore(app: App, look: Look) {
  const backup = readFileSync((await download(app, 'backup')).path);
  await look('backup-made', 'data-outcome');
  await upload(app, backup.subarray(0, 100));
  await look('restore-refused', 'data-outcome');
  await upload(app, backup);
  await look('restore-question', 'prompt');
  await app.tap('cancel', 'delete-all');
  await look('delete-question', 'prompt');
}

/** Visits every screen, empty and then full. */
export async function tour(app: App, look: Look) {
  for (const part of [
    emptyScreens,
    receipts,
    calculatorAndForm,
    diary,
    cellar,
    lateRecords,
    areaAndSettings,
    backupAndRestore,
  ])
    await part(app, look);
}
