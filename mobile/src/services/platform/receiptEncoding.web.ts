import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

/**
 * On white, because JPEG turns a transparent ground black. A data URI, because a parked form has
 * to keep its photo through a reload.
 */
export async function encodeReceipt(image: ImageRef, quality: number, _originalType?: string) {
  const { width, height } = image;
  const onWhite = await ImageManipulator.manipulate(image)
    .extent({ width, height, backgroundColor: 'white' })
    .renderAsync();
  const { uri, base64 } = await onWhite.saveAsync({
    format: SaveFormat.JPEG,
    compress: quality,
    base64: true,
  });
  URL.revokeObjectURL(uri);
  return `data:image/jpeg;base64,${base64}`;
}
