import type { LoadEntry, MillingDraft, MillingEntry } from '@olive/core/calculator';
import { dayOf } from '@olive/core/calendar';
import {
  oilDayOf,
  sharingAfterSave,
  type Milling,
  type MillingForm,
  type MillVisit,
} from '@olive/core/diary';
import { tidied } from '@olive/core/text';

import { changeRecords } from './changeRecords';
import { selectDepartedSharing } from './database/departureRows';
import {
  deleteMillingRow,
  insertMillings,
  selectMilling,
  updateMilling,
} from './database/millingRows';
import { dropParkedForm, putPreferences } from './database/preferenceRows';
import type { Database } from './database/tables';
import { insertWaitingLoads, takeWaitingLoad } from './database/waitingLoadRows';
import { replaceMovements } from './ledger';
import { enterInflow, type InflowChoices } from './millingInflow';
import { replacementOf } from './movementService';
import { withPhotos, type ReserveNames } from './photoService';
import { copyPhotoIn } from './platform/photoFiles';
import { discardCachedCopy } from './platform/pickedFiles';
import type { Services } from './services';
import { startSendingShares } from './shareService';

/** A null `shareProvince` means that the milling is not to be shared. */
interface VisitDetails extends Omit<MillingForm, 'draft' | 'origin' | 'fromCalculator'> {
  /** What the calculator is to hold once its load is saved. */
  nextDraft?: MillingDraft;
}

type WriteVisit = (
  tx: Database,
  visit: MillVisit,
  milling: Milling | null,
  hasWaited: boolean,
) => Promise<unknown>;

/** One transaction writes the record, and ends its parked form, the load that it was and its draft. */
function saveVisit(services: Services, details: VisitDetails, write: WriteVisit) {
  const { id, date, currency, containerId, photo } = details;
  return withPhotos(services, async (reserveNames) => {
    const freshUri = photo && 'freshUri' in photo ? photo.freshUri : null;
    const freshName = freshUri ? await copyIn(freshUri, reserveNames) : null;
    const savedAt = services.now().toISOString();

    await changeRecords(services, async (tx) => {
      const milling = await selectMilling(tx, id);
      const before = milling ?? (await takeWaitingLoad(tx, id));
      const visit: MillVisit = {
        id,
        date,
        currency,
        containerId,
        millName: tidied(details.millName),
        notes: tidied(details.notes),
        // Not the name that the form remembers: a restore may have renamed the file since.
        photoName: photo && (freshName ?? before?.photoName ?? null),
        createdAt: before?.createdAt ?? savedAt,
        updatedAt: savedAt,
      };
      await write(tx, visit, milling, before !== milling);
      await dropParkedForm(tx, id);
      if (details.nextDraft) await putPreferences(tx, { calculatorDraft: details.nextDraft });
    });
    if (freshUri) discardCachedCopy(freshUri);
  });
}

async function copyIn(uri: string, reserveNames: ReserveNames) {
  const [name = null] = await reserveNames(1);
  if (name) await copyPhotoIn(uri, name);
  return name;
}

/** Writes the milling and its inflow together. Saving the same form again is an edit. */
export async function saveMilling(
  services: Services,
  details: VisitDetails,
  entry: MillingEntry,
  choices: InflowChoices = {},
) {
  await saveVisit(services, details, async (tx, visit, old, hasWaited) => {
    const today = dayOf(services.now());
    const oilDay = choices.wentInLater ? today : oilDayOf(details, hasWaited, today);
    const milling: Milling = {
      ...entry,
      ...visit,
      oilDate: oilDay > visit.date ? oilDay : null,
      ...sharingAfterSave(
        old ?? (await selectDepartedSharing(tx, visit.id)),
        details.shareProvince,
      ),
    };
    await (old ? updateMilling(tx, milling) : insertMillings(tx, [milling]));
    await enterInflow(tx, services, { old, milling }, choices);
  });
  if (details.shareProvince) startSendingShares(services);
}

export const saveWaitingLoad = (services: Services, details: VisitDetails, entry: LoadEntry) =>
  saveVisit(services, details, async (tx, visit, milling) => {
    if (milling) throw new Error('A milling cannot go back to waiting for its oil');
    const { share, shareProvince } = details;
    await insertWaitingLoads(tx, [{ ...entry, ...visit, share, shareProvince }]);
  });

/** A milling or a waiting load. Goes ahead even where it leaves a place below zero: the grower has been warned. */
export const deleteMilling = (services: Services, id: string) =>
  withPhotos(services, () =>
    changeRecords(services, async (tx) => {
      await replaceMovements(tx, await replacementOf(tx, services, id));
      await deleteMillingRow(tx, id);
      await takeWaitingLoad(tx, id);
      await dropParkedForm(tx, id);
    }),
  );
