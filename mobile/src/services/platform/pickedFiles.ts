import { BackupRefusal, checkArchiveSize } from '@olive/core/backup';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { OnProgress } from '../progress';
import { INCOMING_FOLDER } from './cacheFolders';
import { copyIn, discard, readable } from './fileHandles';
import type { PickedFile } from './fileTypes';
import { newId } from './ids';

const PROGRESS_MS = 200;

/** Deletes a picker's own copy of a photo. Anything outside the app's cache is not ours to touch. */
export function discardCachedCopy(uri: string) {
  if (uri.startsWith(Paths.cache.uri)) discard(new File(uri));
}

/** The system may clear the cache while the app is closed. */
export const isStillCached = (uri: string) => new File(uri).exists;

/** A provider need not state a size, and may have to download the file first. */
async function cachedCopyOf({ uri, size }: DocumentPickerAsset, onCopying: OnProgress) {
  checkArchiveSize(size ?? 0);
  const folder = new Directory(Paths.cache, INCOMING_FOLDER);
  folder.create({ idempotent: true });
  const copy = new File(folder, newId());
  onCopying(0);
  const timer = setInterval(() => size && onCopying(Math.min(copy.size / size, 1)), PROGRESS_MS);
  try {
    await copyIn(new File(uri), copy);
    return copy;
  } catch {
    discard(copy);
    throw new BackupRefusal('notCopied');
  } finally {
    clearInterval(timer);
  }
}

/** iOS hands over a copy. Android hands over the user's own file, which is only ever read. */
export async function openPickedDocument(
  asset: DocumentPickerAsset,
  onCopying: OnProgress,
): Promise<PickedFile> {
  const file = Platform.OS === 'ios' ? new File(asset.uri) : await cachedCopyOf(asset, onCopying);
  return { ...readable(file), discard: () => discard(file) };
}
