export * from './currencies';
export * from './settings';
