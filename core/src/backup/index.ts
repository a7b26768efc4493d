export * from './contents';
export * from './departureSchema';
export * from './layout';
export * from './limits';
export * from './manifest';
export * from './refusal';
