const BOTH_PHONES = require('./mobile/test/bothPhones');

const babel = (caller) => [
  'babel-jest',
  {
    presets: ['babel-preset-expo'],
    // Jest runs CommonJS, where import() has to become require().
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'jest', ...caller },
  },
];

const SOURCE = '\\.[jt]sx?$';

const onNode = (workspace) => ({
  displayName: workspace,
  roots: [`<rootDir>/${workspace}`],
  testMatch: ['**/*.test.ts'],
  transform: { [SOURCE]: babel({ platform: 'web', isServer: true }) },
});

function onPhone(platform, testMatch) {
  const { watchPlugins: _notPerProject, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [ignored, ...alsoIgnored] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/mobile'],
    testMatch,
    transform: { ...preset.transform, [SOURCE]: babel({ platform, supportsReactCompiler: true }) },
    transformIgnorePatterns: [ignored.replace('(?!(', '(?!(@notifee|'), ...alsoIgnored],
    setupFilesAfterEnv: ['<rootDir>/mobile/test/setup.ts'],
  };
}

module.exports = {
  projects: [
    onNode('core'),
    onNode('backend'),
    onPhone('android', ['**/*.test.ts?(x)']),
    onPhone(
      'ios',
      BOTH_PHONES.map((file) => `<rootDir>/mobile/${file}`),
    ),
  ],
  testTimeout: 60_000,
};
