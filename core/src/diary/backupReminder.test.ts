import { backupCaveat, isBackupDue, stateAfterBackup } from '.';

const DAY = '2025-01-15';

test.each([
  ['folder', 0, { backupSavedOn: DAY, unsavedSince: null }],
  ['folder', 2, { backupSavedOn: DAY, unsavedSince: DAY }],
  ['download', 0, { backupHandedOverOn: DAY, unsavedSince: null }],
  ['download', 2, { backupHandedOverOn: DAY, unsavedSince: DAY }],
  ['send', 0, { backupHandedOverOn: DAY, backupPutOffOn: DAY }],
  ['send', 2, { backupHandedOverOn: DAY, backupPutOffOn: DAY }],
])('a backup by %s, with changes meanwhile: %s', (destination, meanwhile, state) =>
  expect(stateAfterBackup(destination, DAY, meanwhile)).toEqual({
    ...state,
    changesSinceBackup: meanwhile,
  }),
);

test.each([
  [null, null, false],
  ['2025-01-02', null, false],
  ['2025-01-01', null, true],
  ['2024-12-01', '2025-01-02', false],
  ['2024-12-01', '2025-01-01', true],
  ['2024-12-01', '2031-01-01', true],
])('unsaved since %s and put off on %s, a backup is due: %s', (unsavedSince, backupPutOffOn, due) =>
  expect(isBackupDue({ unsavedSince, backupPutOffOn }, DAY)).toBe(due),
);

test.each([
  [{ changesSinceBackup: 1, unsavedSince: DAY }, null],
  [{ backupSavedOn: DAY }, null],
  [{ backupSavedOn: DAY, changesSinceBackup: 1, unsavedSince: DAY }, 'changedSince'],
  [{ backupHandedOverOn: DAY, changesSinceBackup: 1, unsavedSince: DAY }, 'changedSince'],
  [{ backupHandedOverOn: DAY, unsavedSince: DAY }, 'due'],
])('with %j the last backup’s caveat is %s', (state, caveat) =>
  expect(backupCaveat({ changesSinceBackup: 0, unsavedSince: null, ...state })).toBe(caveat),
);
