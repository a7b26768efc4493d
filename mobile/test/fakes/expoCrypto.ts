import { createHash } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export async function digest(algorithm: string, data: Uint8Array) {
  if (algorithm !== CryptoDigestAlgorithm.SHA256) throw new TypeError('Unknown algorithm');
  if (!ArrayBuffer.isView(data)) throw new TypeError('Expected bytes');
  return new Uint8Array(createHash('sha256').update(data).digest()).buffer;
}
