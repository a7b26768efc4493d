import { use, type Context } from 'react';

export function useRequired<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('This component needs its provider above it');
  return value;
}
