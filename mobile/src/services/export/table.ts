import type { Day } from '@olive/core/calendar';
import type { Decimal } from '@olive/core/numbers';

/** `exact` shows as many decimals as the value has. */
export type FigureStyle = 'exact' | 'tenths' | 'hundredths';

export type Cell =
  | { kind: 'text'; value: string }
  | { kind: 'day'; value: Day }
  | { kind: FigureStyle; value: Decimal | number }
  | null;

export interface Table {
  name: string;
  headers: string[];
  /** Built as they are read, so that a long table can pause for its progress to show. */
  rows: Iterable<Cell[]>;
  rowCount: number;
}

type Absent = null | undefined;

export const text = (value: string | Absent): Cell => (value ? { kind: 'text', value } : null);

export const day = (value: Day | Absent): Cell => (value ? { kind: 'day', value } : null);

export const figure = (value: Decimal | number | Absent, kind: FigureStyle = 'exact'): Cell =>
  value === null || value === undefined ? null : { kind, value };

export type Column<Row> = [header: string, cellOf: (row: Row) => Cell];

/** `prepare` works out, once a record, what several of its columns need. */
export function tableOf<Source, Row>(
  name: string,
  records: Source[],
  prepare: (record: Source) => Row,
  columns: Column<Row>[],
): Table {
  function* rows() {
    for (const record of records) {
      const row = prepare(record);
      yield columns.map(([, cellOf]) => cellOf(row));
    }
  }
  return {
    name,
    headers: columns.map(([header]) => header),
    rows: rows(),
    rowCount: records.length,
  };
}
