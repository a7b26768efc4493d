import { shownShareState } from '@olive/core/diary';
import fc from 'fast-check';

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
const OLIVES = { a: 501, b: 502, c: 503, d: 504, e: 505, f: 506 };
const step = fc.record({
  action: fc.constantFrom(
    'edit',
    'edit',
    'edit',
    'edit',
    'move',
    'retry',
    'restart',
    'backUp',
    'restore',
  ),
  signal: fc.constantFrom(
    'good',
    'none',
    'none',
    'losesRequest',
    'losesAnswer',
    'losesAnswer',
    'killsApp',
  ),
  id: fc.constantFrom(...Object.keys(OLIVES)),
  oil: fc.integer({ min: 60, max: 99 }),
  province: fc.constantFrom(null, 'IT-LC', 'IT-LE'),
  isOvertaken: fc.boolean(),
});

test('whatever the signal, the pool never holds a milling twice, nor one shown as not shared', async () => {
  const states = new Set();

  async function holds(steps) {
    const { origin, dataDir, server } = await startPool({
      RECORDS_PER_DAY: '2',
      SHARES_PER_MINUTE: '1000',
    });
    const client = createHttpPool(origin);
    let services, signal, duringRequest, backup, wasKilled;
    let minutes = 0;
    const lost = () => Promise.reject(new Error('No signal'));
    const pool = {
      stats: (...query) => (signal === 'none' ? lost() : client.stats(...query)),
      async share(record) {
        if (signal === 'none' || signal === 'losesRequest') return lost();
        const [answer] = await Promise.allSettled([client.share(record)]);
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
    freshInstall();
    restart();

    for (const { action, id, oil, province, isOvertaken, ...rest } of steps) {
      const quiet = { ...services, pool: null };
      const edit = (oilAmount, shareProvince) =>
        enterMilling(quiet, id, {
          olivesKg: String(OLIVES[id]),
          oilAmount: String(oilAmount),
          shareProvince,
        });
      signal = rest.signal;
      duringRequest = isOvertaken ? () => edit(oil + 1, oil % 2 ? null : 'IT-BA') : undefined;
      if (action === 'edit') await edit(oil, province);
      if (action === 'move' && province) await moveUnsentShares(quiet, province);
      if (action === 'backUp') backup = await backUp(quiet);
      if (action === 'restart') restart();
      // Every milling is in the backup: one that a restore removes takes the phone's knowledge of it along.
      const isWhole = (await everythingIn(services)).millings.length === Object.keys(OLIVES).length;
      if (action === 'backUp' && !isWhole) backup = undefined;
      if (action === 'restore' && backup) {
        await restoreFrom(quiet, backup);
        const before = rowsIn(dataDir);
        await sendPendingShares(services);
        expect(rowsIn(dataDir)).toEqual(before);
      }
      await (action === 'retry' ? retryShares : sendPendingShares)(services).catch(
        (error) => wasKilled || Promise.reject(error),
      );
      if (wasKilled) restart();

      const pooled = rowsIn(dataDir).map((row) => row.olives_kg);
      expect(pooled).toEqual([...new Set(pooled)]);
      for (const milling of (await everythingIn(services)).millings) {
        const state = shownShareState(milling);
        states.add(state);
        const isPooled = pooled.includes(Number(milling.olivesKg));
        if (state === 'sent') expect(isPooled).toBe(true);
        else if (isPooled) expect(milling.unconfirmedShare).not.toBeNull();
      }
    }
    await server.close();
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 60 }), holds), {
    seed: 13,
    numRuns: 12,
    endOnFailure: true,
  });
  expect(states).toEqual(new Set(['off', 'pending', 'sent', 'unconfirmed']));
});
