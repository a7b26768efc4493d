import { formatsFor } from './formats';
import { chargeText } from './termsText';
import { translatorFor } from './translator';

test.each([
  ['en', /^[^:]+\w: 15\.3\u00a0L$/],
  ['fr', /^[^:]+\u00a0: 15,3\u00a0L$/],
])('a label and its value are joined as %s writes it', (language, expected) => {
  const { t } = translatorFor(language);
  expect(chargeText({ keptL: '15.3' }, 'EUR', t, formatsFor(language))).toMatch(expected);
});
