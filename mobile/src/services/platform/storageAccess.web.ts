import { StorageError } from '@olive/core/stored';

// After a reload, the page being replaced may hold the lock for a moment longer.
const LOCK_WAIT_MS = 1500;

let isClaimed = false;

/** The browser's database needs a secure page, and only one tab at a time can open it. */
export async function claimStorage(): Promise<void> {
  if (isClaimed) return;
  if (!isSecureContext) throw new StorageError('needsHttps');
  await new Promise<void>((granted, refused) => {
    const holdUntilClosed = () => new Promise(() => granted());
    navigator.locks
      .request('olive-yield', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdUntilClosed)
      .catch((cause: unknown) => refused(new StorageError('openElsewhere', { cause })));
  });
  isClaimed = true;
}

let hasAsked = false;

/** Without it, a browser that runs short of space may clear the diary. */
export function askToKeepStorage() {
  if (hasAsked || !isSecureContext) return;
  hasAsked = true;
  navigator.storage.persist().catch(() => {});
}
