import { File, Paths } from 'expo-file-system';

/** Deletes a picker's own copy of a file. Anything outside the app's cache is not ours to touch. */
export function discardCachedCopy(uri: string) {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}
