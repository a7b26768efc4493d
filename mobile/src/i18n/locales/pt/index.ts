import area from './area.json';
import calculator from './calculator.json';
import cellar from './cellar.json';
import common from './common.json';
import data from './data.json';
import diary from './diary.json';

export const pt = { ...area, ...calculator, ...cellar, ...common, ...data, ...diary };
