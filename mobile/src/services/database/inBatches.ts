// Well under SQLite's limit of 32,766 values a statement, for our widest table.
const ROWS_PER_STATEMENT = 250;

export async function inBatches<Row>(rows: Row[], write: (batch: Row[]) => Promise<unknown>) {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await write(rows.slice(start, start + ROWS_PER_STATEMENT));
  }
}
