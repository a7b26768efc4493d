export * from './amountKinds';
export * from './decimal';
export * from './readAmount';
export * from './typedAmount';
export * from './unitSigns';
