import { dayOf, type Day } from '@olive/core/calendar';
import { movementOf, type Centilitres, type Movement, type PlaceId } from '@olive/core/cellar';

import { loadCellar } from './cellarService';
import { changeRecords } from './changeRecords';
import { selectMovement } from './database/movementRows';
import { selectLevelOn } from './database/postingRows';
import type { Database } from './database/tables';
import { forecastOf, replaceMovement } from './ledger';
import type { Services } from './services';

/** A transfer, gift or sale. One with a known id is an edit. */
export const recordMovement = (services: Services, movement: Movement) =>
  changeRecords(services, async (tx) =>
    replaceMovement(tx, { before: await selectMovement(tx, 'id', movement.id), after: [movement] }),
  );

export interface Correction {
  id: string;
  place: PlaceId;
  date: Day;
}

const END_OF_TIME: Day = '9999-12-31';

/** What the records say that the place held on the correction's day, without the correction. */
async function levelBefore(db: Database, { id, place, date }: Correction, today: Day) {
  const before = await selectMovement(db, 'id', id);
  // Today's level is the one on screen, even if a wrong clock has dated something later.
  const day = before === null && date >= today ? END_OF_TIME : date;
  return { before, recordedCl: await selectLevelOn(db, place, day, before?.seq ?? null) };
}

export const loadRecordedLevel = ({ store, now }: Services, correction: Correction) =>
  store.read(async (db) => (await levelBefore(db, correction, dayOf(now()))).recordedCl);

/** Records the difference between what the ledger says and what was really there. */
export const correctLevel = (services: Services, correction: Correction, levelCl: Centilitres) =>
  changeRecords(services, async (tx) => {
    const { id, place, date } = correction;
    const { before, recordedCl } = await levelBefore(tx, correction, dayOf(services.now()));
    const amountCl = levelCl - recordedCl;
    const after =
      amountCl === 0
        ? []
        : [movementOf({ id, kind: 'adjust', date, toContainerId: place, amountCl })];
    await replaceMovement(tx, { before, after });
  });

/** What deleting a movement, or a milling with its inflow, would do to the cellar. */
export async function forecastDeletion(services: Services, key: 'id' | 'millingId', id: string) {
  const { db } = services.store;
  const cellar = await loadCellar(services);
  return {
    cellar,
    ...(await forecastOf(
      db,
      { before: await selectMovement(db, key, id), after: [] },
      cellar.places,
    )),
  };
}

/** A milling's inflow goes only with its milling. */
export const deleteMovement = (services: Services, id: string) =>
  changeRecords(services, async (tx) => {
    const before = await selectMovement(tx, 'id', id);
    if (before?.kind !== 'milling') await replaceMovement(tx, { before, after: [] });
  });
