const UNBUILT_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@noble',
  '@reduxjs',
  'react-redux',
  'immer',
];

const common = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNBUILT_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/.cache/'],
};

export default {
  testTimeout: 30_000,
  projects: [
    { ...common, displayName: 'node', testMatch: ['<rootDir>/tests/{logic,scripts}/**/*.test.js'] },
    {
      ...common,
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/tests/{services,screens}/**/*.test.js'],
      setupFiles: ['<rootDir>/tests/support/phoneSetup.js'],
    },
  ],
};
