import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { Bytes } from './fileTypes';

/** Native on a phone, where hashing in JavaScript would be the slowest part of a restore. */
export async function sha256OfBytes(bytes: Bytes) {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export const sha256OfText = (text: string) => sha256OfBytes(new TextEncoder().encode(text));
