export * from './poolApi';
export * from './readRequests';
export * from './sharedRecord';
export * from './statistics';
export * from './wireSchemas';
