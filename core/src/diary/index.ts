export * from './backupReminder';
export * from './knownMills';
export * from './loadTerms';
export * from './milling';
export * from './millingForm';
export * from './seasonFigures';
export * from './sharing';
