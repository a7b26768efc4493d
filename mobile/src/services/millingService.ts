import type { MillingEntry } from '@olive/core/calculator';
import { inflowOf, sharingAfterSave, type Milling, type MillingForm } from '@olive/core/diary';
import { tidied } from '@olive/core/text';

import type { Services } from './createServices';
import {
  deleteMillingRow,
  insertMillings,
  selectMilling,
  updateMilling,
} from './database/millingRows';
import { selectMovement } from './database/movementRows';
import { obstaclesToReplacing, replaceMovement, replaceUnguarded } from './ledger';
import { withPhotos, type ReserveNames } from './photoService';
import { copyPhotoIn } from './platform/photoFiles';
import { discardCachedCopy } from './platform/pickedFiles';
import { sendPendingShares } from './shareService';

/** A null `shareProvince` means that the milling is not to be shared. */
type MillingDetails = Omit<MillingForm, 'draft' | 'origin' | 'share'>;

/** Writes the milling and its inflow together. Saving the same form again is an edit. */
export function saveMilling(services: Services, details: MillingDetails, entry: MillingEntry) {
  return withPhotos(services, async (reserveNames) => {
    const { photo } = details;
    const freshUri = photo && 'freshUri' in photo ? photo.freshUri : null;
    const freshName = freshUri ? await copyIn(freshUri, reserveNames) : null;
    const savedAt = services.now().toISOString();
    await services.store.write(async (tx) => {
      const before = await selectMilling(tx, details.id);
      const milling: Milling = {
        ...entry,
        ...sharingAfterSave(before, details.shareProvince),
        id: details.id,
        date: details.date,
        millName: tidied(details.millName),
        notes: tidied(details.notes),
        currency: details.currency,
        containerId: details.containerId,
        // Not the name that the form remembers: a restore may have renamed the file since.
        photoName: photo && (freshName ?? before?.photoName ?? null),
        createdAt: before?.createdAt ?? savedAt,
        updatedAt: savedAt,
      };
      await (before ? updateMilling(tx, milling) : insertMillings(tx, [milling]));
      const inflow = await selectMovement(tx, 'millingId', milling.id);
      await replaceMovement(tx, inflow, inflowOf(milling, inflow?.id ?? services.newId()));
    });
    if (freshUri) discardCachedCopy(freshUri);
    // Saving never waits for the network, and a share that does not go out stays pending.
    void sendPendingShares(services).catch(() => {});
  });
}

async function copyIn(uri: string, reserveNames: ReserveNames) {
  const [name = null] = await reserveNames(1);
  if (name) await copyPhotoIn(uri, name);
  return name;
}

/** The place that would be left below zero, if any. */
export const shortageAfterDeleting = ({ store }: Services, id: string) =>
  store.read(async (db) => {
    const [shortage] = await obstaclesToReplacing(
      db,
      await selectMovement(db, 'millingId', id),
      null,
    );
    return shortage ?? null;
  });

/** Goes ahead even where it leaves a place below zero: the grower has been warned. */
export const deleteMilling = (services: Services, id: string) =>
  withPhotos(services, () =>
    services.store.write(async (tx) => {
      await replaceUnguarded(tx, await selectMovement(tx, 'millingId', id), null);
      await deleteMillingRow(tx, id);
    }),
  );
