import { createHash } from 'node:crypto';
import { rmSync, truncateSync } from 'node:fs';
import path from 'node:path';

import { FEE_BASES, kindOfField, MEASURES } from '@olive/core/calculator';
import { CellarRefusal, CONTAINER_TYPES, movementOf } from '@olive/core/cellar';
import { LANGUAGES } from '@olive/core/locale';
import { AMOUNT_LIMITS, shifted } from '@olive/core/numbers';
import { TEXT_LIMITS } from '@olive/core/text';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { openHandles } from '../../test/fakes/expoFileSystem';
import { shareSheet } from '../../test/fakes/expoSharing';
import {
  backUp,
  enterHousehold,
  enterMilling,
  everythingIn,
  filesIn,
  lastSharedBytes,
  markRacked,
  sendBackup,
  setLevel,
  phonePath,
  photoBytes,
  restoreFrom,
  servicesOn,
  settleShare,
} from '../../test/household';
import { freshInstall, killApp, phone } from '../../test/phone';
import { asRestored } from '../../test/restored';
import { createBackup, loadBackupState } from './backupService';
import { deleteContainer, saveContainer } from './containerService';
import { deleteMilling } from './millingService';
import { deleteMovement, recordMovement } from './movementService';
import { openOutlet } from './platform/outgoingFiles';
import { saveSettings } from './settingsService';

const handedOverOn = async (services) => (await loadBackupState(services)).backupHandedOverOn;
const sha256 = (data) => createHash('sha256').update(data).digest('hex');
const photoFiles = () =>
  filesIn('documents', 'receipts').map((name) => phonePath('documents', 'receipts', name));

test('a backup is one dated zip: the JSON and the photos, stored, with sizes and checksums', async () => {
  const services = servicesOn();
  await enterHousehold(services);
  expect(await handedOverOn(services)).toBeNull();

  const methods = new Set();
  const entries = unzipSync(await backUp(services), {
    filter: ({ compression }) => !!methods.add(compression),
  });

  const [{ path: shared, mimeType }] = shareSheet.offered;
  expect([path.basename(shared), mimeType]).toEqual([
    'olive-yield-backup-2025-01-15.zip',
    'application/zip',
  ]);
  expect([...methods]).toEqual([0]);
  const { contents, ...envelope } = JSON.parse(strFromU8(entries['backup.json']));
  expect(envelope).toMatchObject({ schemaVersion: 3, sha256: sha256(JSON.stringify(contents)) });
  expect(contents.photos).toEqual(
    ['first', 'second'].map(photoBytes).map((bytes) => ({
      name: expect.any(String),
      size: bytes.length,
      sha256: sha256(bytes),
    })),
  );
  expect(Object.keys(entries)).toEqual([
    ...contents.photos.map(({ name }) => `photos/${name}`),
    'backup.json',
  ]);
  expect(await handedOverOn(services)).toBe('2025-01-15');
  expect(openHandles.size).toBe(0);
});

test('a photo that is gone is reported, and the rest restores', async () => {
  const services = servicesOn();
  await enterHousehold(services);
  rmSync(photoFiles()[0]);

  const made = await sendBackup(services);
  const restored = await restoreFrom(services, lastSharedBytes());

  expect(made).toMatchObject({ missingPhotos: 1, counts: { millings: 3, photos: 1 } });
  expect(restored).toMatchObject({ withoutPhoto: [{}], counts: { millings: 3, photos: 1 } });
  const { millings } = await everythingIn(services);
  expect(millings.filter(({ photo }) => photo)).toHaveLength(1);
});

test('changes made while it is being written do not tear the backup', async () => {
  const services = servicesOn();
  await enterHousehold(services);
  const before = await everythingIn(services);

  let changes;
  phone.beforeFileChange = () => {
    changes ??= Promise.all([deleteMilling(services, 'second'), setLevel(services, 'jar', 1)]);
  };
  const archive = await backUp(services);
  await changes;

  expect((await everythingIn(services)).millings).toHaveLength(2);
  await restoreFrom(services, archive);
  expect(await everythingIn(services)).toEqual(asRestored(before, { wasMadeHere: true }));
});

test.each([
  ['nothing is entered', async () => {}, null],
  ['a level is corrected', (services) => setLevel(services, 'jar', 1), '2025-01-20'],
])('if %s during a backup, the reminder knows', async (_what, act, unsavedSince) => {
  await enterHousehold(servicesOn());
  killApp();
  const services = servicesOn('2025-01-20T10:00');
  const intoFolder = await openOutlet('folder');
  const outlet = (file) => act(services).then(() => intoFolder(file));

  await createBackup(services, { destination: 'folder', outlet, includePhotos: true }, () => {});

  expect(await loadBackupState(services)).toMatchObject({
    backupSavedOn: '2025-01-20',
    unsavedSince,
  });
});

test('a full disk leaves no partial file, shares nothing and notes no backup', async () => {
  const services = servicesOn();
  await enterHousehold(services);
  let writes = 0;
  phone.beforeFileChange = (change) => {
    if (change === 'write' && ++writes > 3) throw new Error('No space left');
  };

  await expect(backUp(services)).rejects.toThrow('No space left');

  expect([filesIn('cache', 'outgoing'), shareSheet.offered]).toEqual([[], []]);
  expect(await handedOverOn(services)).toBeNull();
  expect(openHandles.size).toBe(0);
});

test('photos too large to restore are refused before anything is written', async () => {
  const services = servicesOn();
  for (let index = 0; index < 9; index++) {
    await enterMilling(services, `milling-${index}`, { photo: photoBytes('large') });
  }
  photoFiles().forEach((file) => truncateSync(file, 60 * 1024 * 1024));
  phone.beforeFileChange = jest.fn();

  await expect(backUp(services)).rejects.toMatchObject({ fault: 'tooLarge' });
  expect(phone.beforeFileChange).not.toHaveBeenCalled();
});

test.each(['1970-01-02T10:00', '2107-01-02T10:00'])(
  'a backup made with the clock at %s restores',
  async (now) => {
    const services = servicesOn(now);
    await enterMilling(services, 'only', { photo: photoBytes('only') });
    expect(await restoreFrom(services, await backUp(services))).toMatchObject({
      counts: { millings: 1, photos: 1 },
    });
  },
);

test('a name of full length that ends in half an emoji is stored without it, and restores', async () => {
  const services = servicesOn();
  await enterMilling(services, 'only', { millName: `${'x'.repeat(77)}🫒🫒`.slice(0, 80) });
  await restoreFrom(services, await backUp(services));
  expect((await everythingIn(services)).millings[0].millName).toBe(`${'x'.repeat(77)}🫒`);
});

test('a stored key that the app does not know stays out of the backup', async () => {
  const services = servicesOn();
  await services.store.db
    .insertInto('preferences')
    .values({ key: 'theme', json: '"dark"' })
    .execute();
  expect(strFromU8(unzipSync(await backUp(services))['backup.json'])).not.toContain('theme');
});

describe('random data', () => {
  const amount = (kind) => {
    const { min, max, decimals } = AMOUNT_LIMITS[kind];
    const scaled = (limit) => Number(shifted(limit, decimals));
    const between = fc.integer({ min: scaled(min), max: scaled(max) });
    return fc.oneof(
      fc.constantFrom(min, max),
      between.map((value) => shifted(String(value), -decimals)),
    );
  };
  const text = (limit) =>
    fc.oneof(
      fc.string({ unit: 'binary', maxLength: 20 }),
      fc.constantFrom('ü'.repeat(limit), '"\\\n\u2028\ufeff</script>'),
    );
  const date = fc.constantFrom('1950-01-01', '2024-02-29', '2024-08-31', '2024-09-01');
  const currency = fc.constantFrom('EUR', 'TRY');
  const province = fc.option(fc.constantFrom('IT-BA', 'GR-ANATOLIKI-ATTIKI'));
  const containerId = fc.constantFrom('a', 'b', 'c');
  const place = fc.option(containerId, { freq: 3 });
  const millingId = fc.constantFrom('m1', 'm2', 'm3', 'm4');
  const movementId = fc.nat(9).map((index) => `move-${index}`);
  const centilitres = fc.integer({ min: 1, max: 100_000_000 });
  const step = (act, ...inputs) => fc.tuple(...inputs).map((values) => ({ act, values }));

  const milling = fc.constantFrom(...FEE_BASES).chain((feeBasis) =>
    fc.record({
      date,
      currency,
      containerId: place,
      shareProvince: province,
      millName: text(TEXT_LIMITS.name),
      notes: text(TEXT_LIMITS.notes),
      photo: fc.option(fc.uint8Array({ maxLength: 300, size: 'max' })),
      olivesKg: amount('olives'),
      oilAmount: fc.option(amount('oil')),
      oilUnit: fc.constantFrom(...MEASURES),
      picking: fc.option(amount('money')),
      oilPrice: fc.option(amount('money')),
      oilPriceUnit: fc.constantFrom(...MEASURES),
      feeBasis: fc.constant(feeBasis),
      millFee: fc.option(amount(kindOfField('millFee', { feeBasis }))),
      minimumFee: fc.option(amount('money')),
      transport: fc.option(amount('money')),
      otherCosts: fc.option(amount('money')),
      millSharePercent: fc.option(amount('millShare')),
    }),
  );
  const receipt = fc.oneof(
    fc.constant({}),
    fc.record({
      olivesKg: fc.constant('850'),
      oilAmount: amount('statedYield'),
      oilUnit: fc.constant('percent'),
      yieldBasis: fc.constantFrom('weight', 'litres'),
    }),
    fc.record({
      oilAmount: fc.constant('35.7'),
      oilIs: fc.constant('takenHome'),
      millSharePercent: amount('millShare'),
    }),
  );
  const mill = async (services, id, given, asStated) => {
    const { millings } = await everythingIn(services);
    const change = { ...given, ...asStated };
    if (change.oilAmount !== null || !millings.some((each) => each.id === id))
      await enterMilling(services, id, change);
  };
  const container = (id) =>
    fc.record({
      id,
      markedRackedOn: fc.option(date),
      name: text(TEXT_LIMITS.name),
      type: fc.constantFrom(...CONTAINER_TYPES),
      capacityCl: fc.oneof(centilitres, fc.constant(100_000_000)),
      rackIntervalDays: fc.option(amount('days').map(Number)),
    });
  const movement = (kind, fields) =>
    fc.record({
      id: movementId,
      kind: fc.constant(kind),
      date,
      fromContainerId: place,
      amountCl: fc.integer({ min: 1, max: 5000 }),
      ...fields,
    });
  const recipient = fc.constantFrom(null, 'Neighbour', '=1+1');
  const anyMovement = fc.oneof(
    movement('transfer', {
      toContainerId: place,
      lossCl: fc.nat(50),
      isRacking: fc.boolean(),
    }).filter((each) => each.fromContainerId !== each.toContainerId),
    movement('give', { recipient }),
    movement('sale', { recipient, pricePerL: fc.option(amount('money')), currency }),
  );
  const move = async (services, given) => {
    await deleteMovement(services, given.id);
    await recordMovement(services, movementOf(given));
  };
  const settle = async (services, id, state) => {
    const { millings } = await everythingIn(services);
    const isPending = millings.some((each) => each.id === id && each.shareState === 'pending');
    if (isPending) await settleShare(services, id, state);
  };

  const anyStep = fc.oneof(
    { weight: 4, arbitrary: step(mill, millingId, milling, receipt) },
    { weight: 5, arbitrary: step(move, anyMovement) },
    step(deleteMilling, millingId),
    step(deleteMovement, movementId),
    step(settle, millingId, fc.constantFrom('sent', 'failed')),
    step(saveContainer, container(containerId)),
    step(deleteContainer, containerId),
    step(markRacked, containerId),
    step(setLevel, place, fc.oneof(fc.constant(0), centilitres), date),
    step(
      saveSettings,
      fc.record({
        language: fc.option(fc.constantFrom(...LANGUAGES)),
        currency: fc.option(currency),
        province,
        shareDefault: fc.boolean(),
        remindersOn: fc.boolean(),
      }),
    ),
  );
  const history = fc
    .tuple(
      ...['a', 'b', 'c'].map((id) =>
        step(
          saveContainer,
          container(fc.constant(id)).map((each) => ({ ...each, name: id })),
        ),
      ),
      fc.array(anyStep, { maxLength: 40, size: 'max' }),
    )
    .map((steps) => steps.flat());

  test('whatever the app lets a grower enter comes back the same on a new phone', () =>
    fc.assert(
      fc.asyncProperty(history, async (steps) => {
        freshInstall();
        const oldPhone = servicesOn();
        for (const { act, values } of steps) {
          await act(oldPhone, ...values).catch((error) => {
            if (!(error instanceof CellarRefusal)) throw error;
          });
        }
        const before = await everythingIn(oldPhone);
        const archive = await backUp(oldPhone);

        freshInstall();
        const newPhone = servicesOn();
        await restoreFrom(newPhone, archive);
        expect(await everythingIn(newPhone)).toEqual(asRestored(before));
      }),
      { seed: 12, numRuns: 40 },
    ));
});
