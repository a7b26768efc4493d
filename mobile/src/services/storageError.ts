type StorageTrouble = 'unreadable' | 'newerVersion' | 'needsHttps' | 'openElsewhere';

/** The database could not be opened. It has been left as it was. */
export class StorageError extends Error {
  constructor(
    readonly trouble: StorageTrouble,
    options?: ErrorOptions,
  ) {
    super(`Storage is unavailable: ${trouble}`, options);
  }
}
