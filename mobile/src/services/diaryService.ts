import type { SeasonId } from '@olive/core/calendar';
import { inMillsUnit, knownMills } from '@olive/core/diary';

import { selectContainers } from './database/containerRows';
import { selectMilling, selectMillings, selectSeasonTotals } from './database/millingRows';
import { selectMovementsOf } from './database/movementRows';
import type { Database } from './database/tables';
import { selectLatestVisits } from './database/visitRows';
import { selectWaitingLoads } from './database/waitingLoadRows';
import type { Services } from './services';

/** As they stand today. One whose container has been deleted goes to Unassigned, and does not bring it back. */
async function waitingLoadsIn(db: Database) {
  const loads = await selectWaitingLoads(db);
  if (loads.length === 0) return loads;
  const [containers, visits] = [await selectContainers(db), await selectLatestVisits(db, '')];
  const isGone = (id: string | null) => containers.some((each) => each.id === id && each.archived);
  return loads.map((load) => ({
    ...inMillsUnit(load, knownMills(visits, load.currency)),
    containerId: isGone(load.containerId) ? null : load.containerId,
  }));
}

export const loadWaitingLoads = ({ store }: Services) => store.read(waitingLoadsIn);

export const loadDiary = ({ store }: Services) =>
  store.read(async (db) => ({
    seasons: await selectSeasonTotals(db),
    waitingLoads: await waitingLoadsIn(db),
  }));

export const loadSeason = ({ store }: Services, seasonId: SeasonId) =>
  store.read(async (db) => ({
    millings: await selectMillings(db, ['seasonId', seasonId]),
    seasons: await selectSeasonTotals(db),
  }));

/** Null once the milling has been deleted. */
export const loadMilling = ({ store }: Services, id: string) =>
  store.read(async (db) => {
    const milling = await selectMilling(db, id);
    const containers = milling?.containerId ? await selectContainers(db) : [];
    const containerName = containers.find((each) => each.id === milling?.containerId)?.name ?? null;
    const movements = await selectMovementsOf(db, id);
    const [inflow, filling] = ['milling', 'transfer'].map((kind) =>
      movements.find((each) => each.kind === kind),
    );
    const leftOverCl = inflow && filling ? inflow.amountCl - filling.amountCl : 0;
    return milling && { milling, containerName, leftOverCl };
  });

export const loadLatestVisits = ({ store }: Services, exceptId: string) =>
  selectLatestVisits(store.db, exceptId);
