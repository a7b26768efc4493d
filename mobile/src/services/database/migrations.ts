/** Step N takes the database to version N. A released step never changes: add another. */
export const MIGRATIONS: readonly string[] = [
  `
  create table preferences (
    key text primary key,
    json text not null
  ) strict, without rowid;
  `,
];
