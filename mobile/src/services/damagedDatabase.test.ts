import { cpSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import {
  backUp,
  enterHousehold,
  enterMilling,
  everythingIn,
  filesIn,
  phonePath,
  restoreFrom,
  servicesOn,
} from '../../test/household';
import { databasePath, killApp, phone } from '../../test/phone';
import { asRestored } from '../../test/restored';
import { deleteAllData } from './erasureService';
import { sweepPhotos } from './photoService';

const PAGE = 4096;
let archive, backedUp, pages;

beforeEach(async () => {
  const services = servicesOn();
  await enterHousehold(services);
  // Long enough to spill out of its page.
  await enterMilling(services, 'wordy', { notes: 'ελιά'.repeat(500) });
  await enterMilling(services, 'wordier', { notes: '€'.repeat(2000) });
  backedUp = asRestored(await everythingIn(services));
  archive = await backUp(services);
  killApp();
  cpSync(phonePath('documents'), phonePath('sound'), { recursive: true });
  pages = readFileSync(databasePath()).length / PAGE;
});

function zeroPage(page) {
  killApp();
  rmSync(phonePath('documents'), { recursive: true });
  cpSync(phonePath('sound'), phonePath('documents'), { recursive: true });
  const damaged = readFileSync(databasePath()).fill(0, page * PAGE, (page + 1) * PAGE);
  writeFileSync(databasePath(), damaged);
  return damaged;
}

test('with any page zeroed, a backup restores', async () => {
  expect(pages).toBeGreaterThan(25);
  for (let page = 0; page < pages; page++) {
    zeroPage(page);
    await restoreFrom(servicesOn(), archive);
    killApp();
    expect(await everythingIn(servicesOn())).toEqual(backedUp);
  }
});

test('with any page zeroed, Delete all data leaves nothing', async () => {
  for (let page = 0; page < pages; page++) {
    zeroPage(page);
    const services = servicesOn();
    await deleteAllData(services);
    expect(await everythingIn(services)).toMatchObject({
      millings: [],
      movements: [],
      photoFiles: 0,
    });
    expect(
      filesIn('documents', 'SQLite').filter((name) => !name.startsWith('olive-yield.db')),
    ).toEqual([]);
  }
});

test('the damaged file is set aside as it was', async () => {
  const damaged = zeroPage(3);
  await restoreFrom(servicesOn(), archive);
  expect(readFileSync(databasePath('olive-yield-damaged.db')).equals(damaged)).toBe(true);
});

test('a kill at any step leaves the damaged file and its photos, or the new data whole', async () => {
  const ends = new Set();
  for (let failing = 1, steps = 0; steps >= failing - 1; failing++) {
    const damaged = zeroPage(3);
    const photos = filesIn('documents', 'receipts');
    steps = 0;
    phone.beforeSql = phone.beforeFileChange = () => {
      if (++steps >= failing) throw new Error('Stopped');
    };
    await restoreFrom(servicesOn(), archive).catch(() => {});
    phone.beforeSql = phone.beforeFileChange = () => {};
    killApp();

    const isOld = existsSync(databasePath()) && readFileSync(databasePath()).equals(damaged);
    ends.add(isOld);
    if (isOld) {
      expect(filesIn('documents', 'receipts')).toEqual(expect.arrayContaining(photos));
    } else {
      const relaunched = servicesOn();
      await sweepPhotos(relaunched);
      expect(await everythingIn(relaunched)).toEqual(backedUp);
    }
  }
  expect(ends.size).toBe(2);
});
