import { randomUUID } from 'node:crypto';
import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Platform } from 'react-native';

import { closeSheet, phone, whenPhoneIsWiped } from '../phone';
import { addressOf, DOWNLOADS_FOLDER } from './expoFileSystem';

const defaults = () => ({
  /** What the user picks: its bytes, or a function that puts it at a path. Null cancels. */
  file: null as Uint8Array | ((copyPath: string) => void) | null,
  /** Some of Android's providers do not. */
  statesSize: true,
});

export const documentPicker = defaults();
whenPhoneIsWiped(() => Object.assign(documentPicker, defaults()));

let isOpen = false;

/** Like some Android providers, it does not know a zip's type. */
export async function getDocumentAsync({ type = '*/*', copyToCacheDirectory = true } = {}) {
  if (isOpen) throw new Error('Different document picking in progress');
  isOpen = true;
  await null;
  isOpen = false;

  if (Platform.OS === 'ios') closeSheet();
  const { file } = documentPicker;
  const mimeType = 'application/octet-stream';
  if (!file || !['*/*', mimeType].includes(type)) return { canceled: true, assets: null };
  if (copyToCacheDirectory)
    throw new Error('Android would freeze while it copied, and iOS would leave a copy behind');
  // iOS imports a copy. Android gives the address of the user's own file.
  const folder = Platform.OS === 'ios' ? 'tmp/app.oliveyield.tracker-Inbox' : DOWNLOADS_FOLDER;
  const picked = path.join(phone.folder, folder, randomUUID());
  mkdirSync(path.dirname(picked), { recursive: true });
  if (typeof file === 'function') file(picked);
  else writeFileSync(picked, file);
  const size = documentPicker.statesSize ? statSync(picked).size : null;
  return {
    canceled: false,
    assets: [{ uri: addressOf(picked), name: 'renamed', size, mimeType, lastModified: 0 }],
  };
}
