const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  '@zip.js',
];

function buildTransformConfig(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], plugins: ['@babel/plugin-transform-dynamic-import'], caller },
      ],
    },
    // zip.js exports its subpaths only under the `import` condition.
    moduleNameMapper: { '^@zip.js/zip.js/(.*)$': '<rootDir>/node_modules/@zip.js/zip.js/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

function buildPlatformProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`),
    setupFilesAfterEnv: ['<rootDir>/test/support/setupAll.ts', '<rootDir>/test/support/setupReactNative.ts'],
    ...buildTransformConfig(platform),
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{domain,stores,services,network,dev}/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupAll.ts', '<rootDir>/test/support/setupNode.ts'],
      ...buildTransformConfig('ios'),
    },
    buildPlatformProject('ios', ['screens', 'acceptance', 'adapters']),
    buildPlatformProject('android', ['acceptance', 'adapters']),
  ],
};
