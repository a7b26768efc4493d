import { cpSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';
import fc from 'fast-check';

import {
  backUp,
  enterHousehold,
  enterMilling,
  everythingIn,
  filesIn,
  phonePath,
  restoreFrom,
  servicesOn,
  settleShare,
} from '../../test/household';
import { databasePath, killApp, phone } from '../../test/phone';
import { asRestored } from '../../test/restored';
import { loadRecordCounts } from './backupService';
import { deleteAllData } from './erasureService';
import { sweepPhotos } from './photoService';

const PAGE = 4096;
let archive, backedUp, sound, pages;

beforeEach(async () => {
  const services = servicesOn();
  await enterHousehold(services);
  // Long enough to spill out of its page.
  await enterMilling(services, 'wordy', { notes: 'ελιά'.repeat(500) });
  await enterMilling(services, 'wordier', { notes: '€'.repeat(2000) });
  archive = await backUp(services);
  // As on another phone, so that what comes back does not depend on what can be salvaged.
  await services.store.db.deleteFrom('backupsMade').execute();
  backedUp = asRestored(await everythingIn(services));
  killApp();
  cpSync(phonePath('documents'), phonePath('sound'), { recursive: true });
  sound = readFileSync(databasePath());
  pages = sound.length / PAGE;
});

function damage(change) {
  killApp();
  rmSync(phonePath('documents'), { recursive: true });
  cpSync(phonePath('sound'), phonePath('documents'), { recursive: true });
  const damaged = Buffer.from(sound);
  change(damaged);
  writeFileSync(databasePath(), damaged);
  return damaged;
}

const zeroPage = (page) => damage((bytes) => bytes.fill(0, page * PAGE, (page + 1) * PAGE));

const flipBit = (at, bit = 0) => damage((bytes) => (bytes[at] ^= 1 << bit));

/** As the screen does, which counts what it will replace before it asks. */
const restore = (services = servicesOn()) =>
  restoreFrom(services, archive, { mayRestore: () => loadRecordCounts(services).then(() => true) });

async function expectNothingAfterDeleting() {
  const services = servicesOn();
  await loadRecordCounts(services);
  await deleteAllData(services);
  expect(await everythingIn(services)).toMatchObject({
    millings: [],
    movements: [],
    photoFiles: 0,
  });
  const files = filesIn('documents', 'SQLite');
  expect(files.filter((name) => !name.startsWith('olive-yield.db'))).toEqual([]);
}

describe.each([
  ['a column’s name', () => flipBit(sound.indexOf('transport text'))],
  ['an indexed column’s name', () => flipBit(sound.indexOf('olivesScaled integer'))],
  ['its version, making it newer', () => flipBit(63, 3)],
  ['its version, making it older', () => flipBit(63, 1)],
])('with a bit flipped in %s', (_where, flip) => {
  test('a backup restores', async () => {
    flip();
    await restore();
    killApp();
    expect(await everythingIn(servicesOn())).toEqual(backedUp);
  });

  test('Delete all data leaves nothing', () => (flip(), expectNothingAfterDeleting()));
});

test.each([1, 2, 3, 4])(
  'with a bit flipped anywhere, a backup restores (seed %i)',
  async (seed) => {
    const used = [...sound.keys()].filter((at) => sound[at] !== 0);
    const at = fc.oneof(fc.nat(99), fc.nat(sound.length - 1), {
      weight: 6,
      arbitrary: fc.nat(used.length - 1).map((index) => used[index]),
    });
    const flips = fc.sample(fc.tuple(at, fc.nat(7)), { seed, numRuns: 60, unbiased: true });
    for (const flip of flips) {
      flipBit(...flip);
      await restore();
      killApp();
      expect({ flip, ...(await everythingIn(servicesOn())) }).toEqual({ flip, ...backedUp });
    }
  },
);

test('a share sent since the backup stays sent, whichever table or name is damaged', async () => {
  await settleShare(servicesOn(), 'second', 'sent');
  killApp();
  sound = readFileSync(databasePath());
  const database = new Sqlite(databasePath());
  const dataPages = database
    .prepare(`select pageno - 1 from dbstat where name != 'sqlite_schema'`)
    .pluck()
    .all();
  database.close();
  const names = ['olivesScaled integer', 'shareRemoteId text', 'departures ('];

  for (const spoil of [
    ...dataPages.map((page) => () => zeroPage(page)),
    ...names.map((name) => () => flipBit(sound.indexOf(name))),
  ]) {
    spoil();
    const services = servicesOn();
    await restore(services);
    const { millings } = await everythingIn(services);
    expect(millings.find(({ id }) => id === 'second').shareRemoteId).toBe('remote-second');
  }
});

test('with any page zeroed, a backup restores', async () => {
  expect(pages).toBeGreaterThan(25);
  for (let page = 0; page < pages; page++) {
    zeroPage(page);
    await restore();
    killApp();
    expect(await everythingIn(servicesOn())).toEqual(backedUp);
  }
});

test('with any page zeroed, Delete all data leaves nothing', async () => {
  for (let page = 0; page < pages; page++) {
    zeroPage(page);
    await expectNothingAfterDeleting();
  }
});

test('the damaged file is set aside as it was', async () => {
  const damaged = zeroPage(0);
  await restore();
  expect(readFileSync(databasePath('olive-yield-old.db')).equals(damaged)).toBe(true);
});

test('a kill at any step leaves the damaged file and its photos, or the new data whole', async () => {
  const ends = new Set();
  for (let failing = 1, steps = 0; steps >= failing - 1; failing++) {
    const damaged = zeroPage(0);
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
