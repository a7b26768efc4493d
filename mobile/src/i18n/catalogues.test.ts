import { LANGUAGES } from '@olive/core/locale';

import { CATALOGUES } from './catalogues';

const flatten = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const placeholdersByKey = (language) =>
  Object.fromEntries(
    flatten(CATALOGUES[language]).map(([key, text]) => [
      key,
      (text.match(/{{.*?}}/g) ?? []).sort(),
    ]),
  );

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  test('has the keys and placeholders that English has', () => {
    expect(placeholdersByKey(language)).toEqual(placeholdersByKey('en'));
  });

  test('has no empty text, and no sentence left in English', () => {
    const english = new Map(flatten(CATALOGUES.en));
    const isSentence = (text) => text.replace(/{{.*?}}/g, '').match(/[a-z]{3,}/gi)?.length > 2;
    const suspect = flatten(CATALOGUES[language]).filter(
      ([key, text]) => text.trim() === '' || (text === english.get(key) && isSentence(text)),
    );
    expect(suspect).toEqual([]);
  });
});
