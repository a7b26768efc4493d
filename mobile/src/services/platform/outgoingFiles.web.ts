import type { HandOver, OutgoingFile } from './fileTypes';

// The browser reads the file some time after the click, and does not say when.
const DOWNLOAD_GRACE_MS = 60_000;

export async function writeOutgoingFile({ name, mimeType, fill }: OutgoingFile): Promise<HandOver> {
  const parts: Blob[] = [];
  await fill(async (bytes) => void parts.push(new Blob([bytes])));
  return async () => {
    const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  };
}
