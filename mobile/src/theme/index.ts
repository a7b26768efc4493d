export * from './metrics';
export * from './palette';
export * from './textScale';
export * from './textStyles';
