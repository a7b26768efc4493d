import type { Language } from '../locale';
import { GREEK_UNITS } from './greekUnits';
import { ISO_UNITS } from './isoUnits';

const COUNTRIES = ['IT', 'ES', 'GR', 'PT', 'FR', 'HR', 'TR'] as const;
export type Country = (typeof COUNTRIES)[number];

export interface Province {
  key: string;
  name: string;
  country: Country;
  /** Only for Greek units. */
  latinName?: string;
}

export const COUNTRY_OF_LANGUAGE: Partial<Record<Language, Country>> = {
  it: 'IT',
  es: 'ES',
  el: 'GR',
  pt: 'PT',
  fr: 'FR',
  hr: 'HR',
  tr: 'TR',
};

/** Grouped by country, each in the order of its own alphabet. */
export const PROVINCES: readonly Province[] = COUNTRIES.flatMap((country): Province[] =>
  country === 'GR'
    ? GREEK_UNITS.map(([key, name, latinName]) => ({ key, name, country, latinName }))
    : Object.entries(ISO_UNITS[country]).map(([key, name]) => ({ key, name, country })),
);

const BY_KEY = new Map(PROVINCES.map((province) => [province.key, province]));

export const provinceByKey = (key: string) => BY_KEY.get(key);
