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

function onPhone(platform) {
  const { watchPlugins: _notPerProject, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [ignored, ...alsoIgnored] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/mobile'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: { ...preset.transform, [SOURCE]: babel({ platform, supportsReactCompiler: true }) },
    transformIgnorePatterns: [ignored.replace('(?!(', '(?!(@notifee|'), ...alsoIgnored],
    setupFilesAfterEnv: ['<rootDir>/mobile/test/setup.ts'],
  };
}

module.exports = {
  projects: [onNode('core'), onNode('backend'), onPhone('ios'), onPhone('android')],
  testTimeout: 60_000,
};
