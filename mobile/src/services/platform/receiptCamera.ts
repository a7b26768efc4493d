import { reloadAppAsync } from 'expo';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { discardCachedCopy } from './pickedFiles';
import { encodeReceipt } from './receiptEncoding';

export type PhotoSource = 'camera' | 'gallery';

/** The URI is that of a picture not yet in the app's storage. */
export type PhotoOutcome = { freshUri: string } | 'cancelled' | 'denied';

// Small print stays legible, at about a tenth of the camera's file size.
const LONGEST_SIDE = 2000;
const JPEG_QUALITY = 0.7;

let isPickerOpen = false;

async function openPicker(launch: () => Promise<ImagePickerResult>) {
  isPickerOpen = true;
  return asReceipt(await launch().finally(() => (isPickerOpen = false)));
}

/** The gallery needs no permission: the system's picker hands over only the chosen photo. */
export async function pickPhoto(source: PhotoSource): Promise<PhotoOutcome> {
  if (source === 'gallery') return openPicker(launchImageLibraryAsync);
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return 'denied';
  return openPicker(launchCameraAsync).catch((error: { code?: string }) => {
    // Android 9 and older ask for storage as well, at this point.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
    throw error;
  });
}

/** The photo that was being taken when Android closed the app. */
export async function recoverPhoto(): Promise<PhotoOutcome> {
  const isStuck = isPickerOpen;
  isPickerOpen = false;
  const pending = await getPendingResultAsync();
  if (pending && 'canceled' in pending) return asReceipt(pending);
  if (!isStuck) return 'cancelled';
  // Android destroyed only the activity. The picker now waits for an answer that cannot come, and
  // cancels every call until it is rebuilt. Never settling keeps the form parked for the reload.
  await reloadAppAsync();
  return new Promise(() => {});
}

/** Always encodes the pixels anew, even of a small photo, which leaves its location behind. */
async function asReceipt({ assets }: ImagePickerResult): Promise<PhotoOutcome> {
  const original = assets?.[0];
  if (!original) return 'cancelled';

  const context = ImageManipulator.manipulate(original.uri);
  let image = await context.renderAsync();
  // The picker's own width and height can be zero, or swapped for a rotated photo.
  const { width, height } = image;
  if (Math.max(width, height) > LONGEST_SIDE) {
    const fullSize = image;
    image = await context
      .resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE })
      .renderAsync();
    fullSize.release();
  }
  const uri = await encodeReceipt(image, JPEG_QUALITY, original.mimeType);
  image.release();
  context.release();
  discardCachedCopy(original.uri);
  return { freshUri: uri };
}
