const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', '*/test/**'];

const folders = (message, ...names) => ({ regex: `^\\..*/(${names.join('|')})(/|$)`, message });
const packages = (message, ...names) => ({ regex: `^(${names.join('|')})(/|$)`, message });

const layer = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const NO_SQL = packages('SQL belongs in services/database.', 'kysely');
const NO_NATIVE = packages(
  'Native modules with side effects belong in services/platform.',
  'expo-(sqlite|file-system|image-picker|image-manipulator|sharing|document-picker|linking|localization|crypto)',
  '@notifee',
);
const NO_DATABASE = folders('Reach the database through a service.', 'database');
/** Each folder of the app imports only from those after it. */
const ORDER = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'services',
  'i18n',
  'theme',
];
const above = (name) =>
  folders(`Imports run one way: ${ORDER.join(' → ')}.`, ...ORDER.slice(0, ORDER.indexOf(name)));
const NO_FEATURE = {
  regex: '^\\.\\.?/(calculator|diary|cellar|area|settings)/',
  message: 'A shared part knows no feature.',
};
const NO_REACT = packages('Services know nothing of React.', 'react', 'react-i18next');
const ONLY_SERVICE_TYPES = {
  regex: '/services/.*Service$',
  allowTypeImports: true,
  message: 'Call a service from a hook.',
};

const VIEW_RULES = [NO_SQL, NO_NATIVE, NO_DATABASE, ONLY_SERVICE_TYPES];

const lacking = (where) => ({
  ...where,
  message: 'Hermes lacks this, though Node and browsers have it.',
});
const NOT_IN_HERMES = [
  ...['toSorted', 'formatToParts', 'formatRange'].map((property) => lacking({ property })),
  ...['Object', 'Map'].map((object) => lacking({ object, property: 'groupBy' })),
  lacking({ object: 'Array', property: 'fromAsync' }),
  ...[
    'PluralRules',
    'DisplayNames',
    'RelativeTimeFormat',
    'ListFormat',
    'Locale',
    'Segmenter',
    'DurationFormat',
    'supportedValuesOf',
  ].map((property) => lacking({ object: 'Intl', property })),
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', 'mobile/{android,ios,.expo}/', 'test-results/']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, 'e2e/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  // Jest hoists a mock's factory above the imports, so it has to require what it uses.
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  // The type checker and the bundlers resolve every import, platform twins included.
  {
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },

  {
    files: ['{core,mobile}/src/**', 'mobile/{App.tsx,index.ts}'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  // Syntax that the React Compiler cannot handle, such as try/finally, would go unmemoised unseen.
  { files: ['mobile/**/*.{ts,tsx}'], ignores: TESTS, rules: { 'react-hooks/todo': 'error' } },

  layer(
    ['core/src/**'],
    packages(
      'core is pure rules.',
      'react.*',
      'expo.*',
      'node:.*',
      'kysely',
      'better-sqlite3',
      '@olive',
    ),
  ),
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'core has no clock: take the time as an argument.',
        },
      ],
    },
  },
  layer(['mobile/src/navigation/**'], ...VIEW_RULES),
  layer(['mobile/src/screens/**'], above('screens'), ...VIEW_RULES),
  layer(['mobile/src/components/**'], above('components'), ...VIEW_RULES),
  layer(
    ['mobile/src/components/{ui,layout,lists,forms}/**'],
    above('components'),
    NO_FEATURE,
    ...VIEW_RULES,
  ),
  ...['hooks', 'context', 'i18n', 'theme'].map((name) =>
    layer([`mobile/src/${name}/**`], above(name), NO_SQL, NO_NATIVE, NO_DATABASE),
  ),
  layer(['mobile/src/hooks/*.ts'], above('hooks'), NO_FEATURE, NO_SQL, NO_NATIVE, NO_DATABASE),
  layer(['mobile/src/services/**'], above('services'), NO_REACT, NO_SQL, NO_NATIVE),
  layer(['mobile/src/services/database/**'], above('services'), NO_REACT, NO_NATIVE),
  layer(['mobile/src/services/platform/**'], above('services'), NO_REACT, NO_SQL, NO_DATABASE),
  layer(
    ['backend/src/controllers/**'],
    folders('Controllers call services.', 'repositories'),
    packages('SQL belongs in repositories.', 'better-sqlite3'),
  ),
  layer(
    ['backend/src/services/**'],
    folders('Services do not know HTTP.', 'controllers'),
    packages('Services know neither HTTP nor SQL.', 'fastify', 'better-sqlite3'),
  ),
  layer(
    ['backend/src/repositories/**'],
    folders('Repositories only store.', 'controllers', 'services'),
  ),
]);
