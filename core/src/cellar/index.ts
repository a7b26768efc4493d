export * from './centilitres';
export * from './container';
export * from './guards';
export * from './movement';
export * from './postings';
export * from './racking';
