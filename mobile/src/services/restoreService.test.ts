import { appendFileSync, truncateSync, writeFileSync } from 'node:fs';

import { BackupRefusal } from '@olive/core/backup';
import { EMPTY_DRAFT } from '@olive/core/calculator';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createInMemoryPool } from '../../../core/test/inMemoryPool';
import { File } from '../../test/fakes/expoFileSystem';
import {
  backUp,
  enterHousehold,
  enterMilling,
  everythingIn,
  filesIn,
  lastSharedBytes,
  photoBytes,
  pickedCopies,
  sendBackup,
  restoreFrom,
  servicesOn,
} from '../../test/household';
import { freshInstall, killApp, phone } from '../../test/phone';
import { asRestored } from '../../test/restored';
import { loadCachedStats, refreshStats } from './areaService';
import { loadBackupState } from './backupService';
import { keepDrafts } from './draftService';
import { sweepPhotos } from './photoService';
import { saveSettings } from './settingsService';
import { sendPendingShares } from './shareService';

const MB = 1024 * 1024;

let archive, backedUp;
let services, current;

/** A phone in use, whose data is not the backup's. */
async function anotherPhone() {
  freshInstall();
  services = servicesOn('2025-02-01T10:00');
  await enterMilling(services, 'own', { photo: photoBytes('own') });
  current = await everythingIn(services);
}

beforeEach(async () => {
  const source = servicesOn();
  await enterHousehold(source);
  backedUp = asRestored(await everythingIn(source));
  archive = await backUp(source);
  await anotherPhone();
});

test('a restore replaces everything, under fresh photo names, and leaves no file behind', async () => {
  const summary = await restoreFrom(services, archive);

  expect(summary).toEqual({
    madeOn: '2025-01-15',
    counts: { millings: 3, photos: 2, containers: 3, movements: 8, waitingLoads: 0 },
    withoutPhoto: [],
    sharesSwitchedOff: 0,
    sharesUnconfirmed: 2,
  });
  expect(await everythingIn(services)).toEqual(backedUp);
  expect(backedUp.places.find(({ id }) => id === 'tin').balanceCl).toBe(-500);
  for (const name of filesIn('documents', 'receipts')) {
    expect(Object.keys(unzipSync(archive))).not.toContain(`photos/${name}`);
  }
  expect(pickedCopies()).toEqual([]);
});

test('checking a backup, or backing out of the picker, changes nothing', async () => {
  expect(await restoreFrom(services, null)).toBeNull();
  expect(await restoreFrom(services, archive, { mayRestore: async () => false })).toBeNull();
  expect(pickedCopies()).toEqual([]);
  expect(await everythingIn(services)).toEqual(current);
});

test('a share sent since the backup was made stays sent', async () => {
  await restoreFrom(services, archive);
  await enterMilling(services, 'second', { date: '2024-11-24', shareProvince: 'IT-BA' });
  await sendPendingShares({ ...services, pool: createInMemoryPool() });

  await restoreFrom(services, archive);

  const { millings } = await everythingIn(services);
  expect(millings.map((each) => [each.id, each.shareState, each.shareRemoteId])).toEqual([
    ['earlier', 'off', null],
    ['first', 'sent', 'remote-first'],
    ['second', 'sent', 'share-1'],
  ]);
});

test('the last saved backup is the restored one, whatever was only handed over', async () => {
  await backUp(services);
  await restoreFrom(services, archive);
  expect(await loadBackupState(services)).toMatchObject({
    backupSavedOn: '2025-01-15',
    backupHandedOverOn: '2025-02-01',
    unsavedSince: null,
  });
});

test('photos of any size come back whole, with progress that only rises', async () => {
  for (const [index, size] of [3 * MB, 9 * MB, 0, MB, 2 * MB].entries()) {
    await enterMilling(services, `large-${index}`, { photo: Buffer.alloc(size, `photo ${index}`) });
  }
  const before = await everythingIn(services);
  let ticks = 0;
  const slow = { ...services, now: () => new Date(Date.UTC(2025, 1, 1) + 100 * ticks++) };
  const [writing, checking, restoring] = [[], [], []];

  await sendBackup(slow, (fraction) => writing.push(fraction));
  await restoreFrom(slow, await backUp(services), {
    onChecking: (fraction) => checking.push(fraction),
    onRestoring: (fraction) => restoring.push(fraction),
  });

  expect(JSON.stringify(await everythingIn(services)) === JSON.stringify(before)).toBe(true);
  for (const fractions of [writing, checking, restoring]) {
    expect(new Set(fractions).size).toBeGreaterThan(6);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBeLessThanOrEqual(1);
  }
});

function rezipped(change) {
  const entries = unzipSync(archive);
  change(entries, Object.keys(entries)[0]);
  return zipSync(entries, { level: 0 });
}

function flippedAt(text) {
  const copy = archive.slice();
  copy[Buffer.from(archive).indexOf(text)] ^= 1;
  return copy;
}

/** As the backup holds it, less the photos that `restored` lacks. */
function withPhotosOf(restored) {
  const millings = backedUp.millings.map((milling, index) =>
    restored.millings[index]?.photo ? milling : { ...milling, photo: null },
  );
  return { ...backedUp, millings, photoFiles: millings.filter(({ photo }) => photo).length };
}

test.each([
  ['a flipped bit', () => flippedAt('firstPK')],
  ['a broken header', () => flippedAt('PK\x03\x04')],
  ['been taken out', () => rezipped((entries, photo) => delete entries[photo])],
])('a photo that has %s is named before asking, and the rest restores', async (_, file) => {
  const mayRestore = jest.fn(async () => true);
  await restoreFrom(services, file(), { mayRestore });
  expect(mayRestore.mock.lastCall).toMatchObject([
    {
      withoutPhoto: [{ date: '2024-11-10', millName: 'Village mill', olivesKg: '500' }],
      counts: { photos: 1 },
    },
  ]);
  const restored = await everythingIn(services);
  expect(restored).toEqual({ ...withPhotosOf(restored), photoFiles: 1 });
});

test('where the backup’s photo is damaged or left out, the phone keeps its own', async () => {
  await restoreFrom(services, archive);
  await sendBackup(services, () => {}, false);
  // The first names the phone's files. The second was made before a restore renamed them.
  for (const file of [lastSharedBytes(), flippedAt('firstPK')]) {
    expect(await restoreFrom(services, file)).toMatchObject({ withoutPhoto: [] });
    expect(await everythingIn(services)).toEqual(backedUp);
  }
});

test('what no backup holds stays as it was', async () => {
  const selection = { province: 'IT-BA', seasonId: '2024/25' };
  const pool = { stats: async () => ({ count: 5, median: 16, q1: 14, q3: 18 }) };
  await refreshStats({ ...services, pool }, selection, () => true);
  await keepDrafts(services, { calculatorDraft: { ...EMPTY_DRAFT, olivesKg: { text: '4321' } } });
  await saveSettings(services, { notificationsAsked: true });
  const { calculatorDraft } = await services.store.preferences();

  await restoreFrom(services, archive);

  expect(await services.store.preferences()).toMatchObject({
    calculatorDraft: { ...calculatorDraft, olivesKg: { text: '4321' } },
    notificationsAsked: true,
  });
  expect(await loadCachedStats(services, selection)).toMatchObject({ median: 16 });
});

test('a write made while the new database is being built lands in it', async () => {
  let write;
  phone.beforeSql = (sql) => {
    if (sql.startsWith('insert into "millings"'))
      write ??= saveSettings(services, { language: 'hr' });
  };
  await restoreFrom(services, archive);
  await write;
  expect((await everythingIn(services)).settings.language).toBe('hr');
});

test('a 500 MB video is refused after reading a small part of it', async () => {
  const open = File.prototype.open;
  let bytesRead = 0;
  const spy = jest.spyOn(File.prototype, 'open').mockImplementation(function (mode) {
    const handle = open.call(this, mode);
    const readBytes = handle.readBytes.bind(handle);
    return Object.assign(handle, {
      readBytes: (length) => ((bytesRead += length), readBytes(length)),
    });
  });
  const video = (path) => {
    writeFileSync(path, '\0\0\0 ftypisom');
    truncateSync(path, 500 * MB);
  };
  await expect(restoreFrom(services, video)).rejects.toMatchObject({ fault: 'notAZip' });
  spy.mockRestore();
  expect(bytesRead).toBeLessThan(100_000);
});

describe('a file that is refused changes nothing', () => {
  const edited = (change) =>
    rezipped((entries) => {
      const manifest = JSON.parse(strFromU8(entries['backup.json']));
      change(manifest, entries);
      entries['backup.json'] = strToU8(JSON.stringify(manifest));
    });
  /** With a field of the index changed for every entry. */
  const indexed = (change) => {
    const zip = Buffer.from(zipSync(unzipSync(archive)));
    for (let at = -1; (at = zip.indexOf('PK\x01\x02', at + 1)) >= 0;) change(zip, at);
    return zip;
  };
  /** Entries whose index declares a size that they do not hold. */
  const declaring = (count, megabytes) => {
    const filler = Array.from({ length: count }, (_, index) => [
      `${index}`,
      new Uint8Array(80_000),
    ]);
    const zip = Buffer.from(zipSync(Object.fromEntries(filler), { level: 0 }));
    for (let at = -1; (at = zip.indexOf('PK\x01\x02', at + 1)) >= 0;) {
      zip.writeUInt16LE(8, at + 10);
      zip.writeUInt32LE(megabytes * MB, at + 24);
    }
    return zip;
  };
  const manyEntries = () =>
    rezipped((entries) => {
      for (let index = 0; index < 9998; index++) entries[index] = new Uint8Array();
    });
  const sparseFile = (path) => {
    writeFileSync(path, archive.subarray(0, -22));
    truncateSync(path, 512 * MB + 1);
    appendFileSync(path, archive.subarray(-22));
  };
  const escaping = ({ contents: { photos, millings } }, entries) => {
    const name = '../../SQLite/olive-yield.db';
    entries[`photos/${name}`] = entries[`photos/${photos[0].name}`];
    millings[1].photoName = photos[0].name = name;
  };

  test.each([
    ['an empty file', 'notAZip', () => new Uint8Array()],
    ['a photo', 'notAZip', () => Buffer.alloc(100_000, 'JFIF')],
    ['a download cut short', 'incomplete', () => archive.slice(0, -30)],
    ['an empty zip', 'foreign', () => zipSync({})],
    ["another app's zip", 'foreign', () => zipSync({ 'notes.txt': strToU8('oil') })],
    ["another app's backup", 'foreign', () => zipSync({ 'backup.json': strToU8('{"a":1}') })],
    [
      'two backups',
      'severalBackups',
      () => zipSync({ a: unzipSync(archive), b: unzipSync(archive) }),
    ],
    ['a password', 'password', () => indexed((zip, at) => (zip[at + 8] |= 1))],
    ['LZMA', 'compression', () => indexed((zip, at) => zip.writeUInt16LE(14, at + 10))],
    ['a flipped byte in a name', 'damaged', () => flippedAt('Steel drum')],
    ['a flipped byte in the syntax', 'damaged', () => flippedAt('{"format"')],

    ['a newer version', 'newerVersion', () => edited((manifest) => (manifest.schemaVersion = 4))],
    ['a broken reference', 'brokenReference', () => edited((m) => m.contents.containers.pop())],
    ["a path in a photo's name", 'pathInName', () => edited(escaping)],
    ['10,001 entries', 'tooManyEntries', manyEntries],
    ['over 512 MB packed', 'tooLarge', () => sparseFile],
    ['over 512 MB unpacked', 'tooLarge', () => declaring(9, 60)],
    ['an entry over 64 MB', 'entryTooLarge', () => declaring(1, 65)],
  ])('%s: %s', async (_, fault, file) => {
    await expect(restoreFrom(services, file())).rejects.toMatchObject({ fault });
    expect(await everythingIn(services)).toEqual(current);
    expect(pickedCopies()).toEqual([]);
  });
});

test('a mutated archive ends in whole records and no wrong photo, or in an untouched app', async () => {
  const sources = { stored: archive, deflated: zipSync({ folder: unzipSync(archive) }) };
  const mutation = fc.record({
    source: fc.constantFrom('stored', 'deflated'),
    kind: fc.constantFrom('flip', 'flip', 'overwrite', 'insert', 'remove', 'truncate'),
    // From either end, so that the zip's index gets its share.
    at: fc.oneof(fc.nat(1_000_000), fc.integer({ min: -400, max: -1 })),
    bytes: fc.uint8Array({ minLength: 1, maxLength: 6 }),
  });
  const outcomes = new Set();

  for (const { source, kind, at, bytes } of fc.sample(mutation, { seed: 12, numRuns: 500 })) {
    const mutant = [...sources[source]];
    const index = (at + mutant.length) % mutant.length;
    if (kind === 'flip') mutant[index] ^= 1 << (bytes[0] % 8);
    else if (kind === 'truncate') mutant.length = index;
    else
      mutant.splice(
        index,
        kind === 'insert' ? 0 : bytes.length,
        ...(kind === 'remove' ? [] : bytes),
      );

    const outcome = await restoreFrom(services, Uint8Array.from(mutant)).catch((error) => error);
    const after = await everythingIn(services);
    if (outcome instanceof BackupRefusal) {
      expect(after).toEqual(current);
    } else {
      expect(after).toEqual({
        ...withPhotosOf(after),
        photoFiles: 2 - outcome.withoutPhoto.length,
      });
      await anotherPhone();
    }
    outcomes.add(outcome.fault ?? (outcome.withoutPhoto.length ? 'partly' : 'restored'));
  }
  expect([...outcomes]).toEqual(
    expect.arrayContaining(['restored', 'partly', 'incomplete', 'damaged', 'invalidValue']),
  );
});

test.each(['one failure', 'a kill'])(
  '%s at any step leaves the old data or the new',
  async (how) => {
    const ends = new Set();
    // Each round fails one step later, until a round ends before reaching its step.
    for (let failing = 1, steps = 0; steps >= failing - 1; failing++) {
      await anotherPhone();
      steps = 0;
      phone.beforeSql = phone.beforeFileChange = () => {
        // After a kill nothing more runs, not even the clean-up.
        if (++steps === failing || (how === 'a kill' && steps > failing))
          throw new Error('Stopped');
      };
      const end = await restoreFrom(services, archive).then(
        () => 'new',
        () => 'old',
      );

      phone.beforeSql = phone.beforeFileChange = () => {};
      killApp();
      const relaunched = servicesOn();
      await sweepPhotos(relaunched);
      expect(await everythingIn(relaunched)).toEqual(end === 'new' ? backedUp : current);
      ends.add(end);
    }
    expect(ends).toEqual(new Set(['old', 'new']));
  },
);
