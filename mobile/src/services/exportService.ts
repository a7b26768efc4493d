import { dayOf } from '@olive/core/calendar';

import { selectPlaces } from './database/containerRows';
import { selectMillings, selectSeasonTotals } from './database/millingRows';
import { selectAllMovements } from './database/movementRows';
import { selectWaitingLoads } from './database/waitingLoadRows';
import { containersTable, movementsTable } from './export/cellarTables';
import { millingsTable, seasonsTable, waitingLoadsTable } from './export/diaryTables';
import { wordingOf } from './export/wording';
import { workbookBytes } from './export/workbook';
import { sha256OfBytes } from './platform/checksum';
import type { Outlet } from './platform/fileTypes';
import { pacing, type OnProgress } from './progress';
import type { Services } from './services';
import { loadSettings, localeOf } from './settingsService';

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Writes the spreadsheet in the app's language. */
export async function exportSpreadsheet(
  services: Services,
  outlet: Outlet,
  onProgress: OnProgress,
) {
  const today = dayOf(services.now());
  const { millings, waitingLoads, seasons, places, movements } = await services.store.read(
    async (db) => ({
      millings: await selectMillings(db),
      waitingLoads: await selectWaitingLoads(db),
      seasons: await selectSeasonTotals(db),
      places: await selectPlaces(db),
      movements: await selectAllMovements(db),
    }),
  );
  const wording = wordingOf(localeOf(await loadSettings(services)).language, places);
  const tables = [
    millingsTable(millings, wording),
    seasonsTable(seasons, millings, wording),
    containersTable(places, today, wording),
    movementsTable(movements, millings, wording),
    ...(waitingLoads.length > 0 ? [waitingLoadsTable(waitingLoads, wording)] : []),
  ];
  const bytes = await workbookBytes(tables, pacing(services, onProgress));

  const deliver = await outlet({
    name: `olive-yield-${today}.xlsx`,
    mimeType: XLSX,
    fill: (append) => append(bytes),
    isWhole: async (saved) =>
      (await sha256OfBytes(await saved.read(0, saved.size))) === (await sha256OfBytes(bytes)),
  });
  onProgress(1);
  return { fileName: await deliver() };
}
