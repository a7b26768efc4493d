export * from './readers';
export * from './storageError';
