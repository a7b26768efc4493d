import calculator from './calculator.json';
import common from './common.json';

export const tr = { ...calculator, ...common };
