export * from './freeText';
