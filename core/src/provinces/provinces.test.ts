import { COUNTRY_OF_LANGUAGE, provinceByKey, searchProvinces } from '.';
import { OTHER_NAMES } from './otherNames';

const all = searchProvinces('');
const keysFor = (query, firstCountry?) =>
  searchProvinces(query, firstCountry).map(({ key }) => key);
const countryRuns = (provinces) =>
  provinces.map(({ country }) => country).filter((each, at, list) => each !== list[at - 1]);

describe('the list', () => {
  test.each([
    ['it', 110],
    ['es', 52],
    ['el', 74],
    ['pt', 20],
    ['fr', 102],
    ['hr', 21],
    ['tr', 81],
  ])('the country of %s has %i units, in the order of its alphabet', (language, count) => {
    const names = all
      .filter(({ country }) => country === COUNTRY_OF_LANGUAGE[language])
      .map(({ name }) => name);
    expect(new Set(names).size).toBe(count);
    expect(names).toEqual([...names].sort(new Intl.Collator(language).compare));
  });

  test('keys are unique and start with the country, and names are fit to show', () => {
    expect(new Set(all.map(({ key }) => key)).size).toBe(all.length);
    for (const { key, name, country, latinName } of all) {
      expect(key).toMatch(new RegExp(`^${country}-[A-Z0-9-]+$`));
      expect(name).toMatch(/^\p{Lu}[\p{L}' -]+$/u);
      expect(/^[A-Za-z -]+$/.test(latinName ?? '')).toBe(country === 'GR');
    }
  });

  test.each([
    ['IT-BA', 'Bari'],
    ['IT-AO', 'Aosta'],
    ['IT-BZ', 'Bolzano'],
    ['IT-UD', 'Udine'],
    ['IT-OG', 'Ogliastra'],
    ['ES-J', 'Jaén'],
    ['ES-ML', 'Melilla'],
    ['GR-CHANIA', 'Χανιά'],
    ['PT-30', 'Madeira'],
    ['FR-2B', 'Haute-Corse'],
    ['FR-75C', 'Paris'],
    ['FR-69M', 'Métropole de Lyon'],
    ['HR-21', 'Grad Zagreb'],
    ['TR-35', 'İzmir'],
  ])('%s is %s', (key, name) => expect(provinceByKey(key)?.name).toBe(name));

  test.each(['IT-SU', 'IT-75', 'ES-AN', 'FR-6AE', 'GR-M', 'it-ba', 'BA', '', 'constructor'])(
    '"%s" is no province',
    (key) => expect(provinceByKey(key)).toBeUndefined(),
  );

  test('every other name belongs to a province', () => {
    expect(Object.keys(OTHER_NAMES).filter((key) => !provinceByKey(key))).toEqual([]);
  });
});

describe('searching', () => {
  test.each([
    ['  JAEN ', 'ES-J'],
    ['izmir', 'TR-35'],
    ['IZMIR', 'TR-35'],
    ['İZMİR', 'TR-35'],
    ['aydin', 'TR-09'],
    ['AYDIN', 'TR-09'],
    ['ısparta', 'TR-32'],
    ['canakkale', 'TR-17'],
    ['ΛΕΣΒΟΣ', 'GR-LESVOS'],
    ['ΛΕΣ', 'GR-LESVOS'],
    ['λεσβοσ', 'GR-LESVOS'],
    ['αχαια', 'GR-ACHAIA'],
    ['chania', 'GR-CHANIA'],
    ['heraklion', 'GR-IRAKLEIO'],
    ['medimurska', 'HR-20'],
    ['istra', 'HR-18'],
    ['l’aquila', 'IT-AQ'],
    ['laquila', 'IT-AQ'],
    ['bouches du rhone', 'FR-13'],
    ['calabria reggio', 'IT-RC'],
    ['lerida', 'ES-L'],
    ['alacant', 'ES-A'],
    ['BT', 'IT-BT'],
    ['fg', 'IT-FG'],
    ['13', 'FR-13'],
    ['75', 'FR-75C'],
    ['2a', 'FR-2A'],
  ])('"%s" finds %s', (query, key) => expect(keysFor(query)).toContain(key));

  test('leaves out what does not match', () => {
    expect(keysFor('reggio')).toEqual(['IT-RC', 'IT-RE']);
    expect(keysFor('reggio jaen')).toEqual([]);
    expect(keysFor('София')).toEqual([]);
  });

  test('finds every province by its own name', () => {
    expect(all.filter(({ key, name }) => !keysFor(name).includes(key))).toEqual([]);
  });

  test('puts an exact name first, whichever country comes first', () => {
    expect(keysFor('var', 'IT')[0]).toBe('FR-83');
    const firstName = (name) => searchProvinces(name, 'IT')[0].name;
    expect(all.map(({ name }) => name).filter((name) => firstName(name) !== name)).toEqual([]);
  });

  test('puts an exact code first', () => {
    expect([keysFor('TA', 'IT')[0], keysFor('ba', 'ES')[0]]).toEqual(['IT-TA', 'IT-BA']);
  });

  test('keeps countries together, with the chosen one first', () => {
    expect(countryRuns(all)).toEqual(['IT', 'ES', 'GR', 'PT', 'FR', 'HR', 'TR']);
    expect(countryRuns(searchProvinces(' ', 'HR'))).toEqual([
      'HR',
      'IT',
      'ES',
      'GR',
      'PT',
      'FR',
      'TR',
    ]);
  });
});
