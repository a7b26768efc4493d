import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { iso31662, type ISO31662Entry } from 'iso-3166';
import { format, resolveConfig } from 'prettier';

import { ROOT } from './paths';

const TARGET = path.join(ROOT, 'core/src/provinces/isoUnits.ts');

/** Which of a country's subdivisions are its provinces, since ISO lists the regions beside them. */
const IS_PROVINCE: Record<string, (unit: ISO31662Entry) => boolean> = {
  IT: ({ parent }) => parent !== 'IT',
  ES: ({ code, parent }) => parent !== 'ES' || code === 'ES-CE' || code === 'ES-ML',
  PT: () => true,
  FR: ({ code }) => /^FR-(\d+|2A|2B|69M|75C)$/.test(code),
  HR: () => true,
  TR: () => true,
};

/** A name adds or renames a unit, and null drops it. Added units take their former ISO codes. */
const CORRECTIONS: Record<string, string | null> = {
  // ISO has the Aosta Valley only as a region.
  'IT-AO': 'Aosta',
  'IT-BZ': 'Bolzano',
  // Sardinia has had eight units since 2025.
  'IT-SU': null,
  'IT-CI': 'Sulcis Iglesiente',
  'IT-OG': 'Ogliastra',
  'IT-OT': 'Gallura Nord-Est Sardegna',
  'IT-VS': 'Medio Campidano',
  'PT-20': 'Açores',
  'PT-30': 'Madeira',
  'FR-973': 'Guyane',
};

const countries = Object.entries(IS_PROVINCE).map(([country, isProvince]) => {
  const isHere = (code: string) => code.startsWith(`${country}-`);
  const names = new Map([
    ...iso31662
      .filter((unit) => isHere(unit.code) && isProvince(unit))
      .map(({ code, name }) => [code, name] as const),
    ...Object.entries(CORRECTIONS).filter(([code]) => isHere(code)),
  ]);
  // Sorted here, in the country's own alphabet, because collating is slow on a phone.
  const { compare } = new Intl.Collator(country.toLowerCase());
  const units = [...names]
    .flatMap(([code, name]) => (name === null ? [] : [{ code, name }]))
    .sort((a, b) => compare(a.name, b.name));
  return [country, Object.fromEntries(units.map(({ code, name }) => [code, name]))];
});

const source = `
  // Written by \`npx tsx scripts/listProvinces.ts\`: make corrections there.
  // ISO 3166-2 codes and names from the iso-3166 package (MIT, © 2020 Titus Wormer).
  export const ISO_UNITS = ${JSON.stringify(Object.fromEntries(countries))};`;
writeFileSync(TARGET, await format(source, { ...(await resolveConfig(TARGET)), filepath: TARGET }));
