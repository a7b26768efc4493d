import {
  fill,
  isShown,
  launch,
  restart,
  tap,
  textOf,
  textsOf,
  typedIn,
  wait,
} from '../../test/app';
import { network } from '../../test/fakes/network';
import {
  addContainer,
  addMilling,
  cellarTotal,
  openPlace,
  openTab,
  startMilling,
  tapAll,
} from '../../test/journeys';

beforeEach(() => launch('2025-01-15T10:00'));

async function pickProvince(fieldTestID, search, key) {
  await tap(fieldTestID);
  await fill({ search });
  await tap(`choice-${key}`);
}

test('a load keeps its province, which is named above the Save that shares it', async () => {
  await startMilling({ olives: '500' });
  await tap('share');
  await pickProvince('share-province', 'potenza', 'IT-PZ');
  expect(isShown('save-caption')).toBe(false);
  await tapAll('save', 'tab-Settings');
  await pickProvince('setting-province', 'matera', 'IT-MT');

  await restart('2025-01-18T10:00');
  await tapAll('tab-Diary', 'waiting-load');
  await fill({ oil: '80' });
  expect(textOf('save-caption')).toBe('Will be shared: Potenza');
  await tap('save');
  await wait(1000);
  expect(network.pool.records.map(({ province }) => province)).toEqual(['IT-PZ']);
  await tapAll('milling-row', 'edit');
  expect(isShown('save-caption')).toBe(false);
});

describe('with two loads waiting', () => {
  beforeEach(async () => {
    await addMilling({ olives: '288', millName: 'Village mill', notes: 'Early pick' });
    await addMilling({ olives: '100.5' });
    await restart('2025-01-18T10:00');
    await tap('add-costs');
    await fill({ olives: '288', oil: '45.8', millFee: '50' });
    await tap('save-as-milling');
  });

  test('the calculator’s figures finish the one with the same olives, also after a restart', async () => {
    expect([textsOf('finish-waiting'), textOf('save')]).toEqual([
      ['It is that load: 15 Jan 2025 · Village mill'],
      'Save as another milling',
    ]);
    await tap('finish-waiting');
    await restart('2025-01-18T11:00');
    expect([isShown('finish-offer'), typedIn('notes')]).toEqual([false, 'Early pick']);
    await tap('save');
    expect([textsOf('milling-row'), textOf('season-totalCost')]).toEqual([
      ['15 Jan 2025 · Village mill 288 50.0 15.9% 17.4'],
      '€50.00',
    ]);
    await openTab('Diary');
    expect(textOf('waiting-total')).toBe('100.5 kg');
    await tap('tab-Calculator');
    expect([typedIn('olives'), textOf('choose-mill')]).toEqual(['', 'Village mill']);
  });

  test('or are saved as a milling of their own', async () => {
    await tap('save');
    await openTab('Diary');
    expect(textOf('waiting-total')).toBe('388.5 kg');
    expect(textOf('season-2024/25')).toContain('Millings: 1');
  });
});

test('a load whose container was deleted meanwhile goes to Unassigned', async () => {
  await addContainer({ name: 'Drum', capacity: '100' });
  await addMilling({ olives: '500', into: 'Drum' });
  await openPlace('Drum');
  await tapAll('edit', 'delete', 'confirm', 'tab-Diary', 'waiting-load');
  expect(textOf('destination')).toContain('Unassigned');
  await fill({ oil: '80' });
  await tap('save');
  expect([await cellarTotal(), isShown('place-Drum')]).toEqual(['87.3 L', false]);
});
