import { BackupRefusal } from './refusal';

export const MANIFEST_PATH = 'backup.json';

export const photoPath = (name: string) => `photos/${name}`;

export const isPlainFileName = (name: string) => /^\w[\w.-]{0,99}$/.test(name);

/**
 * The archive's entry names, by their path inside the backup. Zipping an unpacked backup again
 * can put it in a folder, add the system's own files and, on Windows, turn the slashes round.
 */
export function locateEntries(entryNames: string[]): Map<string, string> {
  const entries = entryNames.map((name) => ({ name, path: name.replaceAll('\\', '/') }));
  const [manifest, another] = entries.filter(({ path }) =>
    `/${path}`.endsWith(`/${MANIFEST_PATH}`),
  );
  if (!manifest) throw new BackupRefusal('foreign');
  if (another) throw new BackupRefusal('severalBackups');
  if (entries.some(({ path }) => path.split('/').includes('..'))) {
    throw new BackupRefusal('pathInName');
  }

  const folder = manifest.path.slice(0, -MANIFEST_PATH.length);
  return new Map(
    entries
      .filter(({ path }) => path.startsWith(folder))
      .map(({ name, path }) => [path.slice(folder.length), name]),
  );
}
