import type { CellObject, WorkBook } from 'xlsx';

import type { Advance } from '../progress';
import { text, type Cell, type Table } from './table';

const DAY_MS = 86_400_000;
const EXCEL_DAY_ZERO = Date.UTC(1899, 11, 30);

// "m/d/yy" is the built-in short date, which a spreadsheet shows the way its user's region does.
const NUMBER_FORMATS = { day: 'm/d/yy', exact: 'General', tenths: '0.0', hundredths: '0.00' };

const COLUMN_CHARACTERS = { least: 10, most: 50, padding: 2 };

// A reader decodes "_x0041_" as "A" and drops a bare carriage return, and XML forbids the last two.
const MISREAD_IN_TEXT = /_(?=x[\da-f]{4}_)|[\r\ufffe\uffff]/gi;

const escaped = (character: string) =>
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

/** Always typed by us: left to guess, xlsx moves a Date to the day before in some time zones. */
function cellObjectOf(cell: NonNullable<Cell>): CellObject {
  if (cell.kind === 'text') return { t: 's', v: cell.value.replace(MISREAD_IN_TEXT, escaped) };
  const v =
    cell.kind === 'day'
      ? (Date.parse(`${cell.value}T00:00:00Z`) - EXCEL_DAY_ZERO) / DAY_MS
      : Number(cell.value);
  return { t: 'n', v, z: NUMBER_FORMATS[cell.kind] };
}

function widthOf(rows: Cell[][], column: number) {
  const { least, most, padding } = COLUMN_CHARACTERS;
  const longest = rows.reduce(
    (length, row) => Math.max(length, String(row[column]?.value ?? '').length),
    least,
  );
  return { wch: Math.min(longest + padding, most) };
}

export async function workbookBytes(tables: Table[], advance: Advance) {
  const { utils, write } = await import('xlsx/dist/xlsx.mini.min.js');
  const workbook: WorkBook = utils.book_new();
  // Writing the file is one call that cannot report, and takes about as long as all the rows.
  const steps = 2 * tables.reduce((sum, { rowCount }) => sum + rowCount, 0);
  let done = 0;

  for (const { name, headers, rows } of tables) {
    const cells = [headers.map(text)];
    for (const row of rows) {
      cells.push(row);
      await advance(++done / steps);
    }
    const sheet = utils.aoa_to_sheet(
      cells.map((row) => row.map((cell) => cell && cellObjectOf(cell))),
    );
    sheet['!cols'] = headers.map((_, column) => widthOf(cells, column));
    utils.book_append_sheet(workbook, sheet, name);
  }
  // Shared strings, because older versions of Numbers read no others.
  const buffer: ArrayBuffer = write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true });
  return new Uint8Array(buffer);
}
