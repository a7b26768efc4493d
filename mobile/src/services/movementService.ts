import { dayOf, type Day } from '@olive/core/calendar';
import type { Movement, Outlook, PlaceId } from '@olive/core/cellar';

import { loadCellar } from './cellarService';
import { changeRecords } from './changeRecords';
import { selectMovementsOf } from './database/movementRows';
import type { Database } from './database/tables';
import { forecastOf, replaceMovements, selectOutlook, type Asking } from './ledger';
import type { Services } from './services';

/** Replaces a movement, or a milling's movements, by these. */
export const replacementOf = async (
  db: Database,
  { now }: Services,
  id: string,
  after: Movement[] = [],
) => ({ before: await selectMovementsOf(db, id), after, today: dayOf(now()) });

/** A transfer, gift, sale or measured level. One with a known id is an edit. */
export const recordMovement = (services: Services, movement: Movement, asking?: Asking) =>
  changeRecords(services, async (tx) =>
    replaceMovements(tx, await replacementOf(tx, services, movement.id, [movement]), asking),
  );

/** A movement or a milling as its form has it so far. */
export interface Prospect {
  id: string;
  date: Day;
  toContainerId: PlaceId;
  places: PlaceId[];
}

/** Each of its places as the record finds it on its day. */
export const loadOutlooks = ({ store }: Services, prospect: Prospect) =>
  store.read(async (db) => {
    const before = await selectMovementsOf(db, prospect.id);
    const outlooks: Outlook[] = [];
    for (const place of new Set(prospect.places)) {
      outlooks.push(await selectOutlook(db, place, prospect, { before }));
    }
    return { prospect, outlooks };
  });

/** What deleting a movement, or a milling with its oil, would do to the cellar. */
export const forecastDeletion = async (services: Services, id: string) => ({
  cellar: await loadCellar(services),
  ...(await services.store.read(async (db) =>
    forecastOf(db, await replacementOf(db, services, id)),
  )),
});

/** A milling's movements go only with their milling. */
export const deleteMovement = (services: Services, id: string) =>
  changeRecords(services, async (tx) => {
    const deletion = await replacementOf(tx, services, id);
    const isOwn = deletion.before.every(({ millingId, fillsFor }) => !millingId && !fillsFor);
    if (isOwn) await replaceMovements(tx, deletion);
  });
