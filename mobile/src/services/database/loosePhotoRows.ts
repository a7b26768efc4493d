import { inBatches } from './inBatches';
import type { Database } from './tables';

export const insertLoosePhotos = (db: Database, names: string[]) =>
  inBatches(names, (batch) =>
    db
      .replaceInto('loosePhotos')
      .values(batch.map((name) => ({ name })))
      .execute(),
  );

export const selectLoosePhotos = async (db: Database) =>
  (await db.selectFrom('loosePhotos').select('name').execute()).map(({ name }) => name);

export const deleteLoosePhotos = (db: Database, names: string[]) =>
  inBatches(names, (batch) => db.deleteFrom('loosePhotos').where('name', 'in', batch).execute());
