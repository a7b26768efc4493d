import { dayOf } from '@olive/core/calendar';

import type { Services } from './createServices';
import { selectPlaces } from './database/containerRows';
import { millingsQuery, selectSeasonTotals } from './database/millingRows';
import { selectAllMovements } from './database/movementRows';
import { containersTable, movementsTable } from './export/cellarTables';
import { millingsTable, seasonsTable } from './export/diaryTables';
import { wordingOf } from './export/wording';
import { workbookBytes } from './export/workbook';
import { writeOutgoingFile } from './platform/outgoingFiles';
import { pacing, type OnProgress } from './progress';
import { loadSettings, localeOf } from './settingsService';

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Writes the spreadsheet in the app's language and opens the share sheet. */
export async function exportSpreadsheet(services: Services, onProgress: OnProgress) {
  const { millings, seasons, places, movements } = await services.store.read(async (db) => ({
    millings: await millingsQuery(db).execute(),
    seasons: await selectSeasonTotals(db),
    places: await selectPlaces(db),
    movements: await selectAllMovements(db),
  }));
  const wording = wordingOf(localeOf(await loadSettings(services)).language, places);
  const tables = [
    millingsTable(millings, wording),
    seasonsTable(seasons, wording),
    containersTable(places, wording),
    movementsTable(movements, millings, wording),
  ];
  const bytes = await workbookBytes(tables, pacing(services, onProgress));

  const name = `olive-yield-${dayOf(services.now())}.xlsx`;
  const handOver = await writeOutgoingFile({
    name,
    mimeType: XLSX,
    fill: (append) => append(bytes),
  });
  onProgress(1);
  await handOver();
  return { fileName: name };
}
