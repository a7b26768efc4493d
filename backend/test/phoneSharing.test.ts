import { shownShareState } from '@olive/core/diary';
import fc from 'fast-check';

import { deleteAllData } from '../../mobile/src/services/erasureService';
import { deleteMilling } from '../../mobile/src/services/millingService';
import { createHttpPool } from '../../mobile/src/services/platform/httpPool';
import {
  moveUnsentShares,
  retryShares,
  sendPendingShares,
} from '../../mobile/src/services/shareService';
import {
  backUp,
  enterMilling,
  everythingIn,
  restoreFrom,
  servicesOn,
} from '../../mobile/test/household';
import { freshInstall, killApp, wipePhone } from '../../mobile/test/phone';
import { rowsIn, startPool } from './support';

// The phone's own services and client, on its fakes, against the real server.
jest.mock('react-native-web/dist/exports/Platform', () => ({ OS: 'android' }));
jest.mock('expo-sqlite', () => require('../../mobile/test/fakes/expoSqlite'));
jest.mock('expo-file-system', () => require('../../mobile/test/fakes/expoFileSystem'));
jest.mock('expo-crypto', () => require('../../mobile/test/fakes/expoCrypto'));
jest.mock('expo-sharing', () => require('../../mobile/test/fakes/expoSharing'));
jest.mock('expo-document-picker', () => require('../../mobile/test/fakes/expoDocumentPicker'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
globalThis.__DEV__ = false;
afterAll(wipePhone);

/** A milling is known in the pool by its olives, which no edit changes. */
const OLIVES = [501, 502, 503, 504, 505, 506, 507, 508];
const often = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([value, times]) => Array(times).fill(value)));
const step = fc.record({
  action: often({
    edit: 9,
    leaveWaiting: 3,
    delete: 1,
    move: 1,
    retry: 2,
    restart: 1,
    backUp: 5,
    restore: 4,
    deleteAllAndRestore: 1,
    restoreOnNewPhone: 1,
  }),
  signal: often({ good: 1, none: 4, losesRequest: 1, losesAnswer: 1, killsApp: 1 }),
  olives: fc.constantFrom(...OLIVES),
  oil: fc.integer({ min: 60, max: 99 }),
  province: fc.constantFrom(null, 'IT-LC', 'IT-LE'),
  isOvertaken: fc.boolean(),
  backupsAgo: fc.nat(3),
});

test('where the phone or its backup could know, a pooled milling is neither sent twice nor shown as not shared', async () => {
  const states = new Set();

  async function holds(steps) {
    const { origin, dataDir, server } = await startPool({
      RECORDS_PER_DAY: '6',
      SHARES_PER_MINUTE: '1000',
    });
    const client = createHttpPool(origin);
    let services, signal, duringRequest, wasKilled;
    let minutes = 0;
    /** The millings whose pooled record this phone could know of. Each backup has its own. */
    let known = new Set();
    const backups = [];
    const sentTwice = [];

    function notePooled({ province, olivesKg, oilKg }, isNew) {
      if (isNew && known.has(olivesKg)) sentTwice.push(olivesKg);
      known.add(olivesKg);
      for (const backup of backups) {
        if (backup.waiting.includes([province, olivesKg, oilKg].join())) backup.known.add(olivesKg);
      }
    }
    const lost = () => Promise.reject(new Error('No signal'));
    const pool = {
      stats: (...query) => (signal === 'none' ? lost() : client.stats(...query)),
      async share(record) {
        if (signal === 'none' || signal === 'losesRequest') return lost();
        const before = rowsIn(dataDir).length;
        const [answer] = await Promise.allSettled([client.share(record)]);
        if (answer.value) notePooled(record, rowsIn(dataDir).length > before);
        await duringRequest?.();
        if (signal === 'killsApp') wasKilled = (killApp(), true);
        if (signal === 'losesAnswer') return lost();
        return answer.value ?? Promise.reject(answer.reason);
      },
    };
    function restart() {
      killApp();
      wasKilled = false;
      services = { ...servicesOn(), now: () => new Date(2025, 0, 15, 0, minutes++), pool };
    }
    const quiet = () => ({ ...services, pool: null });
    const millings = async () => (await everythingIn(services)).millings;

    async function restore(backup) {
      await restoreFrom(quiet(), backup.file);
      known = new Set([...known, ...backup.known]);
      const before = rowsIn(dataDir);
      await sendPendingShares(services);
      expect(rowsIn(dataDir)).toEqual(before);
    }
    freshInstall();
    restart();

    for (const { action, olives, oil, province, isOvertaken, backupsAgo, ...rest } of steps) {
      const id = String(olives);
      const edit = (oilAmount, shareProvince) =>
        enterMilling(quiet(), id, { olivesKg: id, oilAmount, shareProvince });
      signal = rest.signal;
      duringRequest = isOvertaken ? () => edit(`${oil + 1}`, oil % 2 ? null : 'IT-BA') : undefined;
      const backup = backups.at(-1 - backupsAgo);

      if (action === 'edit') await edit(`${oil}`, province);
      if (action === 'leaveWaiting' && !(await millings()).some((each) => each.id === id))
        await edit(null, province);
      if (action === 'delete') await deleteMilling(quiet(), id);
      if (action === 'move' && province) await moveUnsentShares(quiet(), province, '');
      if (action === 'restart') restart();
      if (action === 'backUp') {
        const waiting = (await millings())
          .filter((each) => each.shareState === 'pending' && !each.unconfirmedShare)
          .map((each) => [each.shareProvince, each.olivesKg, each.oilAmount].join());
        backups.push({ file: await backUp(quiet()), known: new Set(known), waiting });
      }
      if (backup && /restore/i.test(action)) {
        if (action !== 'restore') known = new Set();
        if (action === 'deleteAllAndRestore') await deleteAllData(quiet());
        if (action === 'restoreOnNewPhone') restart(freshInstall());
        await restore(backup);
      }
      await (action === 'retry' ? retryShares : sendPendingShares)(services).catch(
        (error) => wasKilled || Promise.reject(error),
      );
      if (wasKilled) restart();

      expect(sentTwice).toEqual([]);
      const pooled = rowsIn(dataDir).map((row) => row.olives_kg);
      for (const milling of await millings()) {
        const state = shownShareState(milling);
        states.add(state);
        if (state === 'sent') expect(pooled).toContain(Number(milling.id));
        else if (known.has(Number(milling.id))) expect(state).toBe('unconfirmed');
      }
    }
    await server.close();
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 60 }), holds), {
    seed: 13,
    numRuns: 20,
    unbiased: true,
    endOnFailure: true,
  });
  expect(states).toEqual(new Set(['off', 'pending', 'sent', 'unconfirmed']));
});
