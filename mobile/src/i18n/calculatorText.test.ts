import { termsText } from './calculatorText';
import { formatsFor } from './formats';
import { translatorFor } from './translator';

test.each([
  ['en', /^[^:]+\w: €50\.00$/],
  ['fr', /^[^:]+\u00a0: 50,00\u00a0€$/],
])('a label and its value are joined as %s writes it', (language, expected) => {
  const terms = { feeBasis: 'perKg', minimumFee: '50', currency: 'EUR' };
  expect(termsText(terms, translatorFor(language).t, formatsFor(language))).toMatch(expected);
});
