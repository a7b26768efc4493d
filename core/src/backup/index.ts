export * from './contents';
export * from './departures';
export * from './departureSchema';
export * from './layout';
export * from './limits';
export * from './manifest';
export * from './refusal';
export * from './standInPhotos';
