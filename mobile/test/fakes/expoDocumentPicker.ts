import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { whenPhoneIsWiped } from '../phone';
import { Paths } from './expoFileSystem';

const defaults = () => ({
  /** What the user picks: its bytes, or a function that puts it at a path. Null cancels. */
  file: null as Uint8Array | ((copyPath: string) => void) | null,
});

export const documentPicker = defaults();
whenPhoneIsWiped(() => Object.assign(documentPicker, defaults()));

let isOpen = false;

/** Like some Android providers, it states no size and does not know a zip's type. */
export async function getDocumentAsync({ type = '*/*' } = {}) {
  if (isOpen) throw new Error('Different document picking in progress');
  isOpen = true;
  await null;
  isOpen = false;

  const { file } = documentPicker;
  const mimeType = 'application/octet-stream';
  if (!file || !['*/*', mimeType].includes(type)) return { canceled: true, assets: null };
  const uri = `${Paths.cache.uri}DocumentPicker/${randomUUID()}`;
  const copyPath = fileURLToPath(uri);
  mkdirSync(path.dirname(copyPath), { recursive: true });
  if (typeof file === 'function') file(copyPath);
  else writeFileSync(copyPath, file);
  return { canceled: false, assets: [{ uri, name: 'renamed', mimeType, lastModified: 0 }] };
}
