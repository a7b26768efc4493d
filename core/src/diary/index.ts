export * from './milling';
export * from './millingForm';
export * from './seasonFigures';
export * from './sharing';
