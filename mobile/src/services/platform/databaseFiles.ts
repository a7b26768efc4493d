import { File, Paths } from 'expo-file-system';

// A damaged database is replaced by building a spare beside it, and then exchanging their names.
const NAMES = {
  current: 'olive-yield.db',
  spare: 'olive-yield-new.db',
  setAside: 'olive-yield-damaged.db',
};
const COMPANIONS = ['-wal', '-shm', '-journal'];

const fileOf = (which: keyof typeof NAMES, companion = '') =>
  new File(Paths.document, 'SQLite', NAMES[which] + companion);

function remove(which: keyof typeof NAMES) {
  for (const file of ['', ...COMPANIONS].map((companion) => fileOf(which, companion))) {
    if (file.exists) file.delete();
  }
}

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
  remove('setAside');
  await fileOf('current').move(fileOf('setAside'));
  await finishAdoption().catch(() => {});
}

export async function removeOtherDatabases(which: 'spare' | 'all') {
  remove('spare');
  if (which === 'all') remove('setAside');
}
