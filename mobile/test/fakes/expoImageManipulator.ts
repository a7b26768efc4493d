import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { nativeDelay } from '../phone';
import { cacheUri } from './expoFileSystem';

// A picture here is JSON. As on a phone, decoding keeps the pixels and drops all else.

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

function sharedObject(methods) {
  let isReleased = false;
  const guarded = Object.entries(methods).map(([name, method]) => [
    name,
    (...args) => {
      if (isReleased) throw new Error('Cannot use shared object that was already released');
      return method(...args);
    },
  ]);
  return { ...Object.fromEntries(guarded), release: () => void (isReleased = true) };
}

function imageRef({ width, height, pixels }) {
  const saveAsync = async ({ format }) => {
    const uri = cacheUri('ImageManipulator', `${randomUUID()}.jpg`);
    writeFileSync(fileURLToPath(uri), JSON.stringify({ format, width, height, pixels }));
    return { uri, width, height };
  };
  return { width, height, ...sharedObject({ saveAsync }) };
}

export const ImageManipulator = {
  manipulate(uri) {
    let size;
    const context = sharedObject({
      resize(wanted) {
        size = wanted;
        return context;
      },
      async renderAsync() {
        await nativeDelay('photo');
        const { width, height, pixels } = JSON.parse(readFileSync(fileURLToPath(uri), 'utf8'));
        const scale = !size ? 1 : size.width ? size.width / width : size.height / height;
        return imageRef({ width: width * scale, height: height * scale, pixels });
      },
    });
    return context;
  },
};
