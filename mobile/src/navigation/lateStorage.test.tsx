import { fill, isShown, launch, restart, tap, textOf, typedIn, wait } from '../../test/app';
import { startMilling, tapAll } from '../../test/journeys';
import { phone } from '../../test/phone';

/** Restarts on storage that hangs, until the calculator shows. Returns how to let it answer. */
async function restartSlowly() {
  let open;
  phone.beforeOpen = () => new Promise((resolve) => (open = resolve));
  await restart();
  await wait(3000);
  return async () => {
    phone.beforeOpen = async () => {};
    open();
    await wait(100);
  };
}

/** Restarts on storage that fails. Returns how to end the fault. */
async function restartFailing() {
  phone.beforeOpen = () => Promise.reject(new Error('disk I/O error'));
  await restart();
  return () => (phone.beforeOpen = async () => {});
}

const leaveFormOpen = () => startMilling({ olives: '288', oil: '40', millName: 'Rossi' });
const LEFT_OPEN = ['288', '40', 'Rossi'];
const inForm = () => ['olives', 'oil', 'millName'].map(typedIn);

const chooseLira = () => tapAll('tab-Settings', 'setting-currency', 'choice-TRY');

beforeEach(() => launch());

test('a form that was left open is reopened when storage answers late', async () => {
  await leaveFormOpen();
  const answer = await restartSlowly();
  expect(isShown('calculator')).toBe(true);
  await answer();
  expect(inForm()).toEqual(LEFT_OPEN);
});

test('a new form waits for storage, gives way to the one left open, and loses no typing', async () => {
  await leaveFormOpen();
  const answer = await restartSlowly();
  await fill({ olives: '500', oil: '80' });
  await tap('save-as-milling');
  expect(isShown('millName')).toBe(false);
  await answer();
  expect(inForm()).toEqual(LEFT_OPEN);

  await restart();
  expect(inForm()).toEqual(LEFT_OPEN);
  await tapAll('save', 'tab-Calculator');
  expect(['olives', 'oil'].map(typedIn)).toEqual(['500', '80']);
});

test('saving a form reopened late keeps the next load, typed meanwhile', async () => {
  await fill({ olives: '288', oil: '40' });
  await tap('save-as-milling');
  await fill({ millName: 'Rossi' });
  const answer = await restartSlowly();
  await fill({ olives: '500', oil: '80' });
  await answer();
  await tapAll('save', 'tab-Calculator');
  expect(['olives', 'oil'].map(typedIn)).toEqual(['500', '80']);
});

test('a form that waited for storage opens with the stored settings', async () => {
  await chooseLira();
  const answer = await restartSlowly();
  await tap('add-costs');
  await fill({ olives: '500', oil: '91.6', millFee: '3000' });
  await tap('save-as-milling');
  await answer();
  expect(textOf('milling-form')).toContain('TRY 30.00');
});

test('the stored calculation comes late too', async () => {
  await fill({ olives: '500', oil: '80' });
  const answer = await restartSlowly();
  await answer();
  expect(textOf('result-yieldPercent')).toBe('16.0%');
});

test('a setting changed before storage answers joins the stored ones', async () => {
  await chooseLira();
  const answer = await restartSlowly();
  await tapAll('tab-Settings', 'setting-language', 'choice-it');
  await answer();
  expect(textOf('setting-language')).toContain('Italiano');
  expect(textOf('setting-currency')).toContain('TRY');
});

test('no form opens while storage fails, and Try again brings back the one left open', async () => {
  await leaveFormOpen();
  const mend = await restartFailing();
  await tap('save-as-milling');
  expect([isShown('millName'), isShown('failure')]).toEqual([false, true]);
  mend();
  await tap('try-again');
  expect(inForm()).toEqual(LEFT_OPEN);
});

test('storage that failed only at launch is read at the next change of screen', async () => {
  await chooseLira();
  const mend = await restartFailing();
  mend();
  await tap('tab-Settings');
  expect(textOf('setting-currency')).toContain('TRY');
  await tap('tab-Calculator');
  expect(isShown('failure')).toBe(false);
});
