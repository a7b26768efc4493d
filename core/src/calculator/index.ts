export * from './calculate';
export * from './costFigures';
export * from './draft';
export * from './entry';
export * from './mixUps';
export * from './readDraft';
export * from './yieldFigures';
