import { dayOf } from '@olive/core/calendar';

import { noteUnsavedChange } from './database/preferenceRows';
import type { Database } from './database/tables';
import { askToKeepStorage } from './platform/storageAccess';
import type { Services } from './services';

/** A write of what the grower entered, which from now on is worth a backup. */
export const changeRecords = ({ store, now }: Services, work: (tx: Database) => Promise<unknown>) =>
  store.write(async (tx) => {
    await work(tx);
    await noteUnsavedChange(tx, dayOf(now()));
    askToKeepStorage();
  });
