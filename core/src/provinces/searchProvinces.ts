import { foldedName, foldedWords } from '../text';
import { OTHER_NAMES } from './otherNames';
import { PROVINCES, type Country, type Province } from './provinces';

/** Where people know the code by heart, from addresses and number plates. */
const SEARCHED_BY_CODE: Country[] = ['IT', 'FR', 'TR'];

const searchEntryOf = (province: Province) => ({
  province,
  code: SEARCHED_BY_CODE.includes(province.country)
    ? // Paris is 75C, and Lyon 69M.
      province.key
        .slice(3)
        .replace(/^(\d\d)[A-Z]$/, '$1')
        .toLowerCase()
    : null,
  // Joined, so that "laquila" finds L'Aquila.
  names: [
    province.name,
    province.latinName ?? province.name,
    ...(OTHER_NAMES[province.key] ?? []),
  ].map(foldedName),
});

// Built at the first search, to keep the folding out of the app's launch.
let searchEntries: ReturnType<typeof searchEntryOf>[] | undefined;

/** The provinces with this very name or code, then those with every word of the query in one of their names. */
export function searchProvinces(query: string, firstCountry?: Country): Province[] {
  const words = foldedWords(query);
  const typed = words.join('');
  searchEntries ??= PROVINCES.map(searchEntryOf);
  const exact = searchEntries.filter(({ code, names }) => code === typed || names.includes(typed));
  const partial = searchEntries.filter(
    (entry) =>
      !exact.includes(entry) &&
      entry.names.some((name) => words.every((word) => name.includes(word))),
  );
  return [exact, partial]
    .flatMap((entries) => [
      ...entries.filter(({ province }) => province.country === firstCountry),
      ...entries.filter(({ province }) => province.country !== firstCountry),
    ])
    .map(({ province }) => province);
}
