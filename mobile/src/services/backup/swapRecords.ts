import type { BackupContents } from '@olive/core/backup';

import { insertContainers } from '../database/containerRows';
import { insertMillings } from '../database/millingRows';
import { insertMovements } from '../database/movementRows';
import { putPreferences, selectPreferences } from '../database/preferenceRows';
import { deleteRecords, selectSentShares } from '../database/recordRows';
import type { Database } from '../database/tables';
import type { Advance } from '../progress';
import { summaryOf } from './summary';

/** `storedNames` maps a photo's name in the backup to that of its new file. */
export async function swapRecords(
  tx: Database,
  contents: BackupContents,
  storedNames: Map<string | null, string>,
  advance: Advance,
) {
  // A share that was sent after the backup was made must not reach the pool a second time.
  const sent = new Map((await selectSentShares(tx)).map((share) => [share.id, share]));
  const millings = contents.millings.map((milling) => ({
    ...milling,
    ...sent.get(milling.id),
    photoName: storedNames.get(milling.photoName) ?? null,
  }));

  await deleteRecords(tx);
  await advance(0.2);
  await insertContainers(tx, contents.containers);
  await insertMillings(tx, millings);
  await advance(0.5);
  await insertMovements(tx, contents.movements);
  await advance(1);
  await putPreferences(tx, { ...contents.settings, parkedForm: null });

  const { madeOn } = summaryOf(contents);
  const { lastBackupOn } = await selectPreferences(tx);
  if (madeOn > (lastBackupOn ?? '')) await putPreferences(tx, { lastBackupOn: madeOn });
}
