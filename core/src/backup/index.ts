export * from './layout';
export * from './limits';
export * from './manifest';
export * from './refusal';
export type { BackupContents, PhotoRecord } from './schemaV1';
