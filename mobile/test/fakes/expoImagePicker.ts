import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import { whenPhoneIsWiped } from '../phone';
import { cacheUri } from './expoFileSystem';

const defaults = () => ({
  userAllows: true,
  isGranted: false,
  /** What the user shoots or picks, as the manipulator's fake reads it; null cancels. */
  picture: { width: 3000, height: 4000, pixels: 'receipt', location: '41.1N 16.9E' },
  /** Android closes the app behind the camera: the call never returns, and its result waits. */
  closesTheApp: false,
  /** Android 9 and older also ask for storage, as the camera opens. */
  userAllowsStorage: true,
  pendingResult: null,
});

export const camera = defaults();
whenPhoneIsWiped(() => Object.assign(camera, defaults()));

export async function requestCameraPermissionsAsync() {
  camera.isGranted = camera.userAllows;
  return { granted: camera.isGranted };
}

export async function launchImageLibraryAsync() {
  if (!camera.picture) return { canceled: true, assets: null };
  const uri = cacheUri('ImagePicker', `${randomUUID()}.heic`);
  writeFileSync(new URL(uri).pathname, JSON.stringify(camera.picture));
  const result = {
    canceled: false,
    assets: [{ uri, width: 0, height: 0, mimeType: camera.picture.mimeType ?? 'image/heic' }],
  };
  if (!camera.closesTheApp) return result;
  camera.pendingResult = result;
  return new Promise(() => {});
}

export async function launchCameraAsync() {
  if (!camera.isGranted) throw new Error('Missing camera permission');
  if (!camera.userAllowsStorage) {
    throw Object.assign(new Error('User rejected permissions'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    });
  }
  return launchImageLibraryAsync();
}

export async function getPendingResultAsync() {
  const { pendingResult } = camera;
  camera.pendingResult = null;
  return pendingResult;
}
