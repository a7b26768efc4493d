import calculator from './calculator.json';
import common from './common.json';

export const pt = { ...calculator, ...common };
