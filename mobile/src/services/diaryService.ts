import type { SeasonId } from '@olive/core/calendar';

import { selectContainers } from './database/containerRows';
import {
  selectMilling,
  selectMillings,
  selectMills,
  selectSeasonTotals,
} from './database/millingRows';
import { selectWaitingLoads } from './database/waitingLoadRows';
import type { Services } from './services';

export const loadDiary = ({ store }: Services) =>
  store.read(async (db) => ({
    seasons: await selectSeasonTotals(db),
    waitingLoads: await selectWaitingLoads(db),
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
    return milling && { milling, containerName };
  });

export const loadMills = ({ store }: Services, exceptId: string) => selectMills(store.db, exceptId);
