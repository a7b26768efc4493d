import { summaryOf, type BackupContents } from '@olive/core/backup';
import { sharingAfterRestore, type MillVisit } from '@olive/core/diary';

import { insertContainers } from '../database/containerRows';
import { insertLoosePhotos } from '../database/loosePhotoRows';
import { insertMillings, selectMillings } from '../database/millingRows';
import { insertMovements } from '../database/movementRows';
import { putPreferences, selectPreferences } from '../database/preferenceRows';
import { deleteRecords } from '../database/recordRows';
import type { Database } from '../database/tables';
import { insertWaitingLoads } from '../database/waitingLoadRows';
import { listPhotos } from '../platform/photoFiles';
import type { Advance } from '../progress';

/** `storedNames` maps a photo's name in the backup to that of its new file. */
export async function swapRecords(
  tx: Database,
  contents: BackupContents,
  storedNames: Map<string | null, string>,
  advance: Advance,
) {
  const withStoredPhoto = <Visit extends MillVisit>(visit: Visit) => ({
    ...visit,
    photoName: storedNames.get(visit.photoName) ?? null,
  });
  const onPhone = new Map((await selectMillings(tx)).map((milling) => [milling.id, milling]));
  const millings = contents.millings.map((milling) => ({
    ...withStoredPhoto(milling),
    ...sharingAfterRestore(milling, onPhone.get(milling.id)),
  }));

  await deleteRecords(tx);
  // From the folder, because a damaged database cannot say which photos were its own.
  await insertLoosePhotos(tx, await listPhotos());
  await advance(0.2);
  await insertContainers(tx, contents.containers);
  await insertMillings(tx, millings);
  await insertWaitingLoads(tx, contents.waitingLoads.map(withStoredPhoto));
  await advance(0.5);
  await insertMovements(tx, contents.movements);
  await advance(1);

  const { madeOn } = summaryOf(contents);
  const { backupSavedOn } = await selectPreferences(tx);
  await putPreferences(tx, {
    ...contents.settings,
    parkedForm: null,
    unsavedSince: null,
    backupSavedOn: backupSavedOn !== null && backupSavedOn > madeOn ? backupSavedOn : madeOn,
  });
  const switchedOff = millings.filter(
    ({ shareState }, index) =>
      shareState === 'off' && contents.millings[index]?.shareState !== 'off',
  );
  return { sharesSwitchedOff: switchedOff.length };
}
