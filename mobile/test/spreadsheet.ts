// Its own bundle: the phone presets resolve one of its dependencies to a file that Jest cannot load.
import ExcelJS from 'exceljs/dist/exceljs.bare.js';

/** With another library than the one that wrote it. */
export const readSpreadsheet = (bytes: Uint8Array) =>
  new ExcelJS.Workbook().xlsx.load(Buffer.from(bytes));

/** Each row's filled cells, by header. */
export function recordsOf(sheet) {
  const [headers, ...rows] = sheet.getSheetValues().slice(1);
  return rows.map((row) =>
    Object.fromEntries(row.flatMap((value, column) => [[headers[column], value]])),
  );
}
