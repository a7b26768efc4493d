import type { Destination } from '@olive/core/diary';

import type { Outlet } from './fileTypes';

export const ONLY_DESTINATION: Destination | null = 'download';

// The browser reads the file some time after the click, and does not say when.
const DOWNLOAD_GRACE_MS = 60_000;

const download: Outlet = async ({ name, mimeType, fill }) => {
  const parts: Blob[] = [];
  await fill(async (bytes) => void parts.push(new Blob([bytes])));
  return async () => {
    const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
    return name;
  };
};

export const openOutlet = async (_destination: Destination): Promise<Outlet | null> => download;
