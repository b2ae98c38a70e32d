import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const REACT = ['react', 'react-dom', 'react-redux', 'react-native-paper', '@react-navigation/*'];
const DEVICE_PACKAGES = [
  ...[
    'audio',
    'clipboard',
    'crypto',
    'document-picker',
    'file-system',
    'haptics',
    'keep-awake',
    'localization',
    'location',
    'print',
    'secure-store',
    'sensors',
    'sharing',
    'speech',
    'sqlite',
    'task-manager',
  ].map((name) => `expo-${name}`),
  'react-native-ble-plx',
  'react-native-blob-util',
  '@react-native-async-storage/*',
];
const PLATFORM = [
  'react-native',
  'react-native-*',
  'expo',
  'expo-*',
  '@expo/*',
  '@react-native*/*',
  'node:*',
];

const folders = (...names) => names.map((name) => `**/${name}/**`);
const SCREENS = folders('navigation', 'screens');
const VIEWS = [...SCREENS, ...folders('components', 'context', 'styles')];
const ABOVE_COMPONENTS = [...DEVICE_PACKAGES, ...SCREENS, 'react-redux', ...folders('store', 'services')];

function layer(files, forbidden) {
  const group = [...forbidden, ...folders('desktop', 'tests', 'scripts')];
  const message = 'Imports run one way: see docs/dev/architecture.md.';
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] } };
}

const HERMES_LACKS = [
  {
    selector: 'CallExpression[callee.property.name=/^(toSorted|groupBy)$/]',
    message: 'Hermes lacks this method.',
  },
  {
    selector: 'CallExpression[callee.object.name="Math"] > SpreadElement',
    message: 'Hermes throws when a long list is spread into a call.',
  },
];
const MONITOR_WRITES = {
  selector:
    'MemberExpression[property.name=/^(connect|connectToDevice|write(Characteristic|Descriptor).*)$/]',
  message: 'The app only listens to the monitor: it never connects or writes.',
};
const CLOCK_READS = {
  selector:
    'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
  message: 'Pure logic takes the time as an argument.',
};
const banSyntax = (...more) => ({
  'no-restricted-syntax': ['error', ...HERMES_LACKS, MONITOR_WRITES, ...more],
});

export default defineConfig([
  globalIgnores(['**/dist', '.cache', '**/.expo', 'android', 'ios', 'test-results', 'playwright-report']),
  expo,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }], 'prefer-const': 'error' } },
  {
    files: ['*.js', 'src/**', 'desktop/**'],
    rules: {
      ...banSyntax(),
      'no-restricted-globals': ['error', 'Buffer', 'crypto'],
      'no-console': 'error',
    },
  },
  layer(['src/{navigation,screens}/**'], [...DEVICE_PACKAGES]),
  layer(['src/components/**'], ABOVE_COMPONENTS),
  layer(['src/{context,styles}/**'], [...ABOVE_COMPONENTS, ...folders('components')]),
  layer(['src/store/**'], [...DEVICE_PACKAGES, ...VIEWS]),
  layer(['src/services/**'], [...REACT, ...VIEWS, ...folders('store')]),
  layer(['src/logic/**'], [...REACT, ...PLATFORM, ...VIEWS, ...folders('store', 'services')]),
  layer(
    ['src/{utils,config}/**'],
    [...REACT, ...PLATFORM, ...VIEWS, ...folders('store', 'services', 'logic')],
  ),
  {
    // Node runs these layers unbundled, for the replay, convert and bench commands.
    files: ['src/{logic,utils,config}/**'],
    rules: { ...banSyntax(CLOCK_READS), 'import/extensions': ['error', 'ignorePackages'] },
  },
  {
    files: ['**/*.cjs', '*.config.js', '{scripts,bin,bench,tests,e2e}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['scripts/**'], rules: { 'no-restricted-imports': ['error', { patterns: folders('e2e') }] } },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
