import { SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';

const MAY_BE_TRANSPARENT = /^image\/(png|webp|gif)$/;

/** Gives the URI of a file in the cache. Android's JPEG turns a transparent ground black; iOS's, white. */
export async function encodeReceipt(image: ImageRef, quality: number, originalType = '') {
  const format =
    Platform.OS === 'android' && MAY_BE_TRANSPARENT.test(originalType)
      ? SaveFormat.PNG
      : SaveFormat.JPEG;
  return (await image.saveAsync({ format, compress: quality })).uri;
}
