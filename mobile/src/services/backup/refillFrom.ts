import { departuresAfterRestore, summaryOf, type BackupContents } from '@olive/core/backup';
import { sharingOf, type MillVisit } from '@olive/core/diary';

import { putAreaStats, selectAllAreaStats } from '../database/areaRows';
import { insertContainers } from '../database/containerRows';
import { putBackupsMade, putDepartures, salvageDepartures } from '../database/departureRows';
import { insertLoosePhotos } from '../database/loosePhotoRows';
import { insertMillings } from '../database/millingRows';
import { insertMovements } from '../database/movementRows';
import { preferencesOf, putPreferences, selectPreferences } from '../database/preferenceRows';
import type { Salvage } from '../database/rebuild';
import type { Database } from '../database/tables';
import { insertWaitingLoads } from '../database/waitingLoadRows';
import { listPhotos } from '../platform/photoFiles';
import type { Advance } from '../progress';

/** What no backup holds, such as the calculator's draft, stays as it was. */
async function putSettings(tx: Database, salvage: Salvage, contents: BackupContents) {
  const { madeOn } = summaryOf(contents);
  const { settings, ...remembered } = (await salvage(selectPreferences)) ?? preferencesOf([]);
  const { backupSavedOn } = remembered;
  await putPreferences(tx, {
    ...remembered,
    ...contents.settings,
    parkedForm: null,
    unsavedSince: null,
    changesSinceBackup: 0,
    backupSavedOn: backupSavedOn !== null && backupSavedOn > madeOn ? backupSavedOn : madeOn,
  });
  await salvage(async (old) => putAreaStats(tx, await selectAllAreaStats(old)));
}

/** `storedNames` maps a photo's name in the backup to that of its file on this phone. */
export const refillFrom =
  (contents: BackupContents, storedNames: Map<string | null, string>, advance: Advance) =>
  async (tx: Database, salvage: Salvage) => {
    const withStoredPhoto = <Visit extends MillVisit>(visit: Visit) => ({
      ...visit,
      photoName: storedNames.get(visit.photoName) ?? null,
    });
    const known = await salvageDepartures(salvage);
    const departures = departuresAfterRestore(contents, known);
    const millings = contents.millings.map((milling) => ({
      ...withStoredPhoto(milling),
      ...sharingOf(departures.get(milling.id)),
    }));

    await insertLoosePhotos(tx, await listPhotos());
    await advance(0.2);
    await insertContainers(tx, contents.containers);
    await insertMillings(tx, millings);
    await insertWaitingLoads(tx, contents.waitingLoads.map(withStoredPhoto));
    await advance(0.5);
    await insertMovements(tx, contents.movements);
    await advance(1);
    await putDepartures(tx, [...departures.values()]);
    await putBackupsMade(tx, known.backupsMade);
    await putSettings(tx, salvage, contents);

    return {
      sharesSwitchedOff: contents.millings.filter(
        ({ id, shareState }) => shareState !== 'off' && !departures.has(id),
      ).length,
      sharesUnconfirmed: millings.filter(({ unconfirmedShare }) => unconfirmedShare).length,
    };
  };
