import type { SeasonId } from '@olive/core/calendar';

import type { Services } from './createServices';
import { selectContainers } from './database/containerRows';
import {
  selectMilling,
  selectMillNames,
  selectSeasonMillings,
  selectSeasonTotals,
} from './database/millingRows';

export const loadSeasons = ({ store }: Services) => selectSeasonTotals(store.db);

export const loadSeason = ({ store }: Services, seasonId: SeasonId) =>
  store.read(async (db) => ({
    millings: await selectSeasonMillings(db, seasonId),
    seasons: await selectSeasonTotals(db),
  }));

/** Null once the milling has been deleted. */
export const loadMilling = ({ store }: Services, id: string) =>
  store.read(async (db) => {
    const milling = await selectMilling(db, id);
    const containers = await selectContainers(db);
    const containerName = containers.find((each) => each.id === milling?.containerId)?.name ?? null;
    return milling && { milling, containerName };
  });

export const loadMillNames = ({ store }: Services) => selectMillNames(store.db);
