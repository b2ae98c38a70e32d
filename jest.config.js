const UNBUILT_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@noble',
  '@exodus',
  '@reduxjs',
  'react-redux',
  'immer',
  'rbush',
  'quickselect',
];

const common = {
  // A global is many times slower to look up inside Jest's sandbox, and the track's sums use these in every step.
  sandboxInjectedGlobals: ['Math', 'Number', 'Object', 'Array', 'JSON', 'Infinity'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNBUILT_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/.cache/'],
};

const phone = { ...common, setupFiles: ['<rootDir>/tests/support/phoneSetup.js'] };

export default {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    { ...common, displayName: 'node', testMatch: ['<rootDir>/tests/{logic,scripts}/**/*.test.js'] },
    {
      ...phone,
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/tests/{services,screens}/**/*.test.js'],
    },
    // The preset above is an iPhone's. The whole app runs again on Android's files.
    {
      ...phone,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/tests/screens/app/*.test.js'],
    },
  ],
};
