import { matchesLock } from '../../scripts/lib/packages.js';

// Jest cannot load the real module's `import.meta`, and nothing here runs a command.
jest.mock('../../scripts/lib/commands.js', () => ({}));

const INSTALLED = {
  'node_modules/app': { version: '1.0.0' },
  'node_modules/tool': { version: '2.0.0' },
  'node_modules/indirect': { version: '3.0.0' },
};
const LOCKED = {
  '': { dependencies: { app: '^1' }, devDependencies: { tool: '^2' } },
  ...INSTALLED,
  'node_modules/other-platform': { version: '1.0.0', optional: true },
  'node_modules/unwanted-peer': { version: '1.0.0', extraneous: true },
};

test('an install is complete without the packages that npm itself leaves out', () => {
  expect(matchesLock(LOCKED, INSTALLED)).toBe(true);
});

test('an install without the development tools is not', () => {
  const { 'node_modules/tool': tool, ...rest } = INSTALLED;
  expect(matchesLock(LOCKED, rest)).toBe(false);
});

test('nor is one with another version of any package', () => {
  expect(matchesLock(LOCKED, { ...INSTALLED, 'node_modules/indirect': { version: '2.9.0' } })).toBe(false);
});
