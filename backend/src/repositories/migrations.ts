import type { Database } from 'better-sqlite3';

/** A file's `user_version` is how many of these it has had. Only ever add to the end. */
const MIGRATIONS = [
  // One tree both finds a repeated share and keeps each province's season in order of yield. With
  // no rowid, the table does not tell which shares arrived one after another.
  `CREATE TABLE shares (
    province TEXT NOT NULL,
    season TEXT NOT NULL,
    yield_ratio TEXT NOT NULL,
    date TEXT NOT NULL,
    olives_kg REAL NOT NULL,
    oil_kg REAL NOT NULL,
    id TEXT NOT NULL,
    created_at TEXT NOT NULL,
    PRIMARY KEY (province, season, yield_ratio, date, olives_kg, oil_kg)
  ) STRICT, WITHOUT ROWID`,
];

export function migrate(database: Database) {
  const upgrade = database.transaction(() => {
    const version = database.pragma('user_version', { simple: true }) as number;
    if (version > MIGRATIONS.length) {
      throw new Error(
        `a newer release wrote it (format ${version}; this one reads up to ${MIGRATIONS.length})`,
      );
    }
    for (const migration of MIGRATIONS.slice(version)) database.exec(migration);
    database.pragma(`user_version = ${MIGRATIONS.length}`);
  });
  upgrade.immediate();
}
