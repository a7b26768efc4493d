export * from './backupReminder';
export * from './finishing';
export * from './knownMills';
export * from './loadTerms';
export * from './milling';
export * from './millingForm';
export * from './seasonFigures';
export * from './sharing';
