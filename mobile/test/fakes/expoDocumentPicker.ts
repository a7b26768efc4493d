import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { Platform } from 'react-native';

import { closeSheet, phone, whenPhoneIsWiped } from '../phone';
import { Paths } from './expoFileSystem';

const defaults = () => ({
  /** What the user picks: its bytes, or a function that puts it at a path. Null cancels. */
  file: null as Uint8Array | ((copyPath: string) => void) | null,
});

export const documentPicker = defaults();
whenPhoneIsWiped(() => Object.assign(documentPicker, defaults()));

let isOpen = false;

/** Like some Android providers, it states no size and does not know a zip's type. */
export async function getDocumentAsync({ type = '*/*', copyToCacheDirectory = true } = {}) {
  if (isOpen) throw new Error('Different document picking in progress');
  isOpen = true;
  await null;
  isOpen = false;

  if (Platform.OS === 'ios') closeSheet();
  const { file } = documentPicker;
  const mimeType = 'application/octet-stream';
  if (!file || !['*/*', mimeType].includes(type)) return { canceled: true, assets: null };
  function copyTo(copyPath) {
    mkdirSync(path.dirname(copyPath), { recursive: true });
    if (typeof file === 'function') file(copyPath);
    else writeFileSync(copyPath, file!);
    return pathToFileURL(copyPath).href;
  }
  // iOS imports a copy first, and leaves that one behind if it is asked for another in the cache.
  const imported =
    Platform.OS === 'ios' &&
    copyTo(path.join(phone.folder, 'tmp', 'app.oliveyield.tracker-Inbox', randomUUID()));
  if (!copyToCacheDirectory && !imported)
    throw new Error('A provider’s own file may not be seekable');
  const uri = copyToCacheDirectory
    ? copyTo(fileURLToPath(`${Paths.cache.uri}DocumentPicker/${randomUUID()}`))
    : imported;
  return { canceled: false, assets: [{ uri, name: 'renamed', mimeType, lastModified: 0 }] };
}
