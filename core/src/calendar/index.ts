export * from './days';
export * from './seasons';
