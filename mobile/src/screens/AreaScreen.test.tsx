import { screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import {
  comeBack,
  fill,
  isShown,
  launch,
  leaveApp,
  restart,
  tap,
  textOf,
  typedIn,
  wait,
} from '../../test/app';
import { documentPicker } from '../../test/fakes/expoDocumentPicker';
import { network } from '../../test/fakes/network';
import { lastSharedBytes } from '../../test/household';
import {
  addMilling,
  choose,
  openMilling,
  openTab,
  runInSettings,
  startMilling,
  tapAll,
} from '../../test/journeys';

const seed = (province, ...yields) =>
  network.pool.records.push(
    ...yields.map((oilKg) => ({
      province,
      date: '2024-11-01',
      season: '2024/25',
      olivesKg: 100,
      oilKg,
    })),
  );

async function pickProvince(search, key) {
  await fill({ search });
  await tap(`choice-${key}`);
}

async function setProvince(search = 'bari', key = 'IT-BA') {
  await tap('tab-Settings');
  await tap('setting-province');
  await pickProvince(search, key);
}

async function shareMilling(milling = {}) {
  await startMilling({ olives: '500', oil: '80', ...milling });
  await tap('share');
  await tap('save');
}

async function shareState() {
  await openMilling();
  return textOf('share-state');
}

describe('sharing', () => {
  beforeEach(() => launch('2025-01-15T10:00'));

  test('acceptance 10: a share made offline is pending, then sent on reopening, with five values', async () => {
    network.pool.failWith('offline');
    const share = jest.spyOn(network.pool, 'share');
    await startMilling({
      olives: '500',
      oil: '87.3',
      unit: 'L',
      millName: 'Village mill',
      notes: 'Private',
    });
    await tap('add-costs');
    await fill({ millFee: '60', millSharePercent: '10' });
    await tap('share');
    await tap('save');
    await pickProvince('jaen', 'ES-J');
    expect(await shareState()).toBe('Pending');

    network.pool.failWith(null);
    await restart();
    expect(await shareState()).toBe('Sent');
    expect(share.mock.lastCall).toStrictEqual([
      { province: 'ES-J', date: '2025-01-15', season: '2024/25', olivesKg: 500, oilKg: 79.9668 },
    ]);
  });

  test('nothing is shared unless asked for, by the switch or by the default', async () => {
    await setProvince();
    await addMilling({ olives: '500', oil: '80' });
    expect(network.pool.records).toEqual([]);
    await tap('tab-Settings');
    await tap('setting-share');
    await startMilling({ olives: '300', oil: '60' });
    expect(screen.getByTestId('share')).toBeChecked();
    expect(textOf('share-province')).toBe('Province Bari');
    await tap('save');
    expect(network.pool.records).toMatchObject([{ olivesKg: 300 }]);
  });

  test('backing out of the province picker keeps the form', async () => {
    await shareMilling();
    await tap('cancel');
    expect([isShown('milling-form'), typedIn('oil')]).toEqual([true, '80']);
  });

  test('saving does not wait for the pool, and shares go one at a time', async () => {
    await setProvince();
    const share = jest.spyOn(network.pool, 'stats');
    const release = network.pool.hold();
    await shareMilling();
    await shareMilling({ oil: '90' });
    expect([isShown('season'), share.mock.calls.length]).toEqual([true, 1]);
    release();
    await wait();
    expect(network.pool.records).toHaveLength(2);
  });

  test('a lost answer is retried on returning, under the province of its opt-in, and counts once', async () => {
    await setProvince();
    network.pool.failWith('loseAnswer');
    await shareMilling();
    await setProvince('lecce', 'IT-LE');
    expect(['pending-count', 'unconfirmed-count'].map(textOf)).toEqual(['0', '1']);
    await tap('retry');
    expect(textOf('retry-outcome')).not.toMatch(/not sent/i);
    network.pool.failWith(null);
    await comeBack();
    expect(['pending-count', 'unconfirmed-count'].map(textOf)).toEqual(['0', null]);
    expect(network.pool.records).toMatchObject([{ province: 'IT-BA' }]);
  });

  test('a refused share is failed, and only Retry sends it again', async () => {
    await setProvince();
    network.pool.failWith('refuse');
    await shareMilling();
    network.pool.failWith(null);
    await restart();
    expect(await shareState()).toBe('Failed');
    await tap('tab-Settings');
    expect([textOf('failed-count'), textOf('share-refusal')]).toEqual([
      '1',
      expect.stringContaining('did not accept'),
    ]);
    await tap('retry');
    expect(await shareState()).toBe('Sent');
  });

  test.each([
    ['switching it off', ['edit', 'share', 'save']],
    ['deleting its milling', ['delete', 'confirm']],
  ])('%s cancels a pending share', async (_how, taps) => {
    await setProvince();
    network.pool.failWith('offline');
    await shareMilling();
    for (const testID of ['milling-row', ...taps]) await tap(testID);
    network.pool.failWith(null);
    await restart();
    expect(network.pool.records).toEqual([]);
  });

  test('a share that may have arrived is fixed, says so, and is resent as it was', async () => {
    await setProvince();
    network.pool.failWith('loseAnswer');
    await shareMilling({ olives: '502', oil: '70' });
    await tap('milling-row');
    expect([textOf('share-state'), isShown('may-have-gone')]).toEqual(['May have been sent', true]);
    await tap('edit');
    expect([isShown('share'), isShown('may-have-gone')]).toEqual([false, true]);
    await fill({ oil: '78' });
    network.pool.failWith(null);
    await tap('save');
    expect(await shareState()).toBe('Sent');
    expect(network.pool.records).toMatchObject([{ oilKg: 70 }]);
  });

  test.each([
    [['save'], 78],
    [['back', 'confirm'], 80],
  ])('a share waits at launch for its changed form, until %j', async (taps, oilKg) => {
    await setProvince();
    network.pool.failWith('offline');
    await shareMilling();
    await tapAll('milling-row', 'edit');
    await fill({ oil: '78' });
    await leaveApp();
    network.pool.failWith(null);
    await restart();
    expect([typedIn('oil'), network.pool.records]).toEqual(['78', []]);
    await tapAll(...taps);
    expect(network.pool.records).toMatchObject([{ oilKg }]);
  });

  test('a province picked in a form becomes the grower’s own, the second time too', async () => {
    await startMilling({ olives: '500', oil: '80' });
    await tapAll('share', 'share-province');
    await pickProvince('lecco', 'IT-LC');
    await tap('share-province');
    await pickProvince('lecce', 'IT-LE');
    await tap('save');
    await shareMilling({ oil: '90' });
    expect(network.pool.records.map(({ province }) => province)).toEqual(['IT-LE', 'IT-LE']);
    await tap('tab-Settings');
    expect(textOf('setting-province')).toBe('Province Lecce');
  });

  test('moving the other shares from a form leaves its own to be saved', async () => {
    await setProvince('lecco', 'IT-LC');
    network.pool.failWith('offline');
    await shareMilling({ date: '2023-11-01' });
    await shareMilling();
    await tapAll('milling-row', 'edit', 'share-province');
    network.pool.failWith(null);
    await pickProvince('lecce', 'IT-LE');
    expect(textOf('prompt')).toContain('another province: 1');
    await tap('confirm');
    expect(network.pool.records).toMatchObject([{ province: 'IT-LE', season: '2023/24' }]);
  });

  test('a shared milling that a restore turns back into a waiting load is not sent again', async () => {
    await setProvince();
    await shareMilling({ oil: '' });
    await runInSettings('backup', 'choice-send');
    documentPicker.file = lastSharedBytes();
    await tapAll('tab-Diary', 'waiting-load');
    await fill({ oil: '80' });
    await tap('save');
    await runInSettings('restore', 'confirm');

    await openTab('Diary');
    await tap('waiting-load');
    expect(isShown('already-shared')).toBe(true);
    await fill({ oil: '78' });
    await tap('save');
    expect([await shareState(), network.pool.records]).toMatchObject(['Sent', [{ oilKg: 80 }]]);
  });

  test('a share that never left goes as it was last edited, to the province in its form', async () => {
    await setProvince('lecco', 'IT-LC');
    network.pool.failWith('offline');
    await shareMilling();
    await tapAll('milling-row', 'edit', 'share-province');
    await pickProvince('lecce', 'IT-LE');
    await fill({ oil: '78' });
    network.pool.failWith(null);
    await tapAll('save', 'milling-row');
    expect(textOf('share-province')).toBe('Lecce');
    expect(network.pool.records).toMatchObject([{ province: 'IT-LE', oilKg: 78 }]);
  });

  test.each([
    ['confirm', 'IT-LE'],
    ['cancel', 'IT-LC'],
  ])(
    'changing the province offers to move unsent shares: %s sends them to %s',
    async (reply, province) => {
      await setProvince('lecco', 'IT-LC');
      network.pool.failWith('offline');
      await shareMilling();
      await setProvince('lecce', 'IT-LE');
      expect(textOf('prompt')).toContain('Send unsent shares to Lecce?');
      await tapAll(reply, 'retry');
      expect(textOf('retry-outcome')).toContain('could not be reached');
      network.pool.failWith(null);
      await tap('retry');
      expect([network.pool.records, isShown('retry-outcome')]).toMatchObject([
        [{ province }],
        false,
      ]);
    },
  );

  test('a restore sends nothing, and says how many shares it switched off', async () => {
    await setProvince();
    network.pool.failWith('offline');
    await shareMilling();
    await runInSettings('backup', 'choice-send');
    documentPicker.file = lastSharedBytes();
    network.pool.failWith(null);
    await runInSettings('restore', 'confirm');
    expect(textOf('data-outcome')).toContain('Unsent shares that were switched off: 1.');
    await restart();
    expect([await shareState(), network.pool.records]).toEqual(['Not shared', []]);
  });

  test('a share that was pending in a backup may have gone, and only that record is ever sent', async () => {
    await setProvince('lecce', 'IT-LE');
    network.pool.failWith('offline');
    await shareMilling();
    await setProvince();
    await tap('cancel');
    await runInSettings('backup', 'choice-send');
    documentPicker.file = lastSharedBytes();
    network.pool.failWith(null);
    await tap('retry');
    await runInSettings('delete-all', 'safeguard', 'confirm', 'restore', 'confirm');
    expect(textOf('data-outcome')).toMatch(
      /restored\. Shares that may have been sent: 1\. [^.]*\.$/,
    );
    await runInSettings('export', 'choice-send');
    const strings = strFromU8(unzipSync(lastSharedBytes())['xl/sharedStrings.xml']);
    expect(strings).toMatch(/May have been sent.*Lecce/);
    expect([await shareState(), textOf('share-province')]).toEqual(['May have been sent', 'Lecce']);

    await tapAll('edit', 'share');
    await fill({ oil: '78' });
    await tap('save');
    expect(await shareState()).toBe('Sent');
    expect(network.pool.records).toMatchObject([{ province: 'IT-LE', oilKg: 80 }]);
  });

  test('a sent milling is never resent; editing or deleting it says that the pool keeps it', async () => {
    await setProvince();
    await shareMilling();
    await tap('milling-row');
    await tap('edit');
    expect(textOf('already-shared')).toContain('pool keeps the figures');
    await fill({ oil: '85' });
    await tap('save');
    await tap('milling-row');
    await tap('delete');
    expect(textOf('prompt')).toContain('pool keeps the figures');
    expect(network.pool.records).toMatchObject([{ oilKg: 80 }]);
  });
});

describe('comparing', () => {
  beforeEach(() => launch('2025-01-15T10:00'));

  test('acceptance 11: a province with 3 records has not enough data yet', async () => {
    seed('GR-CHANIA', 15, 16, 17);
    await tap('tab-Area');
    await pickProvince('χανια', 'GR-CHANIA');
    expect(textOf('not-enough')).toContain('Not enough data yet');
    expect([textOf('province-count'), isShown('province-median')]).toEqual(['3', false]);
  });

  test('the season stands beside the province, and from the cache when offline', async () => {
    seed('IT-BA', 12, 14, 16, 18, 20);
    await addMilling({ olives: '400', oil: '57' });
    await setProvince();
    const figures = () =>
      ['own-yield', 'province-median', 'province-range', 'province-count', 'province-date'].map(
        textOf,
      );
    await tap('tab-Area');
    const online = figures();
    expect(online).toEqual(['14.3%', '16.0%', '14.0% – 18.0%', '5', '15 Jan 2025']);

    network.pool.failWith('offline');
    await restart('2025-01-20T10:00');
    await tap('tab-Area');
    expect([figures(), isShown('offline')]).toEqual([online, true]);

    await choose('area-season', '2023/24');
    expect([textOf('offline'), isShown('province-median')]).toEqual(['Offline Try again', false]);
    network.pool.failWith(null);
    await tap('try-again');
    expect([textOf('province-count'), isShown('offline')]).toEqual(['0', false]);
  });

  test('Try again sends what is waiting, and the figures then count it', async () => {
    seed('IT-BA', 12, 14, 18, 20);
    await setProvince();
    network.pool.failWith('offline');
    await shareMilling();
    await tap('tab-Area');
    network.pool.failWith(null);
    await tap('try-again');
    await wait(100);
    expect([textOf('province-count'), textOf('standing')]).toEqual([
      '5',
      'Your yield is within the usual range here.',
    ]);
  });

  test('after Delete all data, no tab stays on a season that is gone', async () => {
    await setProvince();
    await addMilling({ olives: '400', oil: '57', date: '2020-11-01' });
    await tap('tab-Area');
    await choose('area-season', '2020/21');
    await runInSettings('delete-all', 'safeguard', 'confirm');
    expect(textOf('data-outcome')).toBe('All data was deleted.');
    await tap('tab-Diary');
    expect(textOf('diary')).toContain('No millings yet');
    await tapAll('tab-Area', 'cancel');
    expect(textOf('area-season')).toBe('2024/25');
  });

  test('a late answer never lands on another province', async () => {
    seed('IT-BA', 12, 14, 16, 18, 20);
    await setProvince();
    const answerForBari = network.pool.hold();
    await tap('tab-Area');
    network.pool.hold()();
    await tap('province');
    await pickProvince('lecce', 'IT-LE');
    answerForBari();
    await wait();
    expect(textOf('province-count')).toBe('0');
  });

  test('the picker can be skipped, and the pool is asked only while Area is on screen', async () => {
    const stats = jest.spyOn(network.pool, 'stats');
    await tap('tab-Area');
    await tap('cancel');
    expect(textOf('no-comparison')).toContain('Choose your province');
    await setProvince();
    await comeBack();
    expect(stats).not.toHaveBeenCalled();
  });
});

test.each([
  ['no address', '', true],
  ['a plain-HTTP address in a release', 'http://pool.example', false],
])(
  'with %s, comparison is not set up and nothing can be shared',
  async (_why, address, isDevelopment) => {
    process.env.EXPO_PUBLIC_POOL_URL = address;
    await launch();
    const mode = jest.replaceProperty(globalThis, '__DEV__', isDevelopment);
    await restart();
    mode.restore();
    await tap('tab-Area');
    expect(textOf('no-comparison')).toContain('not set up');
    await startMilling({});
    expect(isShown('share')).toBe(false);
  },
);
