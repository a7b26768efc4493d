import { isBackupDue, stateAfterBackup } from '.';

const DAY = '2025-01-15';

test.each([
  ['folder', false, { backupSavedOn: DAY, unsavedSince: null }],
  ['folder', true, { backupSavedOn: DAY, unsavedSince: DAY }],
  ['download', false, { backupHandedOverOn: DAY, unsavedSince: null }],
  ['download', true, { backupHandedOverOn: DAY, unsavedSince: DAY }],
  ['send', false, { backupHandedOverOn: DAY, backupPutOffOn: DAY }],
  ['send', true, { backupHandedOverOn: DAY, backupPutOffOn: DAY }],
])('a backup by %s, with changes meanwhile: %s', (destination, meanwhile, state) =>
  expect(stateAfterBackup(destination, DAY, meanwhile)).toEqual(state),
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
