export * from './backupReminder';
export * from './milling';
export * from './millingForm';
export * from './millTerms';
export * from './seasonFigures';
export * from './sharing';
