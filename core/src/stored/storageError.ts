type StorageTrouble = 'unreadable' | 'damaged' | 'newerVersion' | 'needsHttps' | 'openElsewhere';

/** The database could not be opened or read. It has been left as it was. */
export class StorageError extends Error {
  readonly trouble: StorageTrouble;

  constructor(trouble: StorageTrouble, options?: ErrorOptions) {
    super(`Storage is unavailable: ${trouble}`, options);
    this.trouble = trouble;
  }
}

export const isDamage = (error: unknown) =>
  error instanceof StorageError && error.trouble === 'damaged';
