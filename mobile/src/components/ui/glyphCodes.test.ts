import allCodes from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

import { GLYPH_CODES } from './glyphCodes';

test('each code is the one that the installed font has', () => {
  expect(allCodes).toMatchObject(GLYPH_CODES);
});
