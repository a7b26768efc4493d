import { Directory, File, Paths } from 'expo-file-system';

// A database is replaced by building a spare beside it, and then exchanging their names.
const NAMES = {
  current: 'olive-yield.db',
  spare: 'olive-yield-new.db',
  setAside: 'olive-yield-old.db',
};
const COMPANIONS = ['-wal', '-shm', '-journal'];

const folder = () => new Directory(Paths.document, 'SQLite');

const fileOf = (which: keyof typeof NAMES, companion = '') =>
  new File(folder(), NAMES[which] + companion);

/** A log left under the old name would be replayed into the new database. */
async function finishAdoption() {
  for (const companion of COMPANIONS) {
    const file = fileOf('current', companion);
    if (file.exists) await file.move(fileOf('setAside', companion));
  }
  await fileOf('spare').move(fileOf('current'));
}

/** Also finishes an exchange that a kill cut short. */
export async function databaseName(which: 'current' | 'spare') {
  if (!fileOf('current').exists && fileOf('spare').exists) await finishAdoption();
  return NAMES[which];
}

/** The first move decides it: from there on, the spare is what opens. */
export async function adoptSpareDatabase() {
  await fileOf('current').move(fileOf('setAside'));
  await finishAdoption().catch(() => {});
}

export async function removeOtherDatabases() {
  const current = await databaseName('current');
  for (const file of folder().list()) if (!file.name.startsWith(current)) file.delete();
}
