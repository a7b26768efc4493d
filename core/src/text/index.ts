export * from './folding';
export * from './freeText';
