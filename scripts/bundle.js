// Compiles both phones' bundles to Hermes bytecode, which catches imports that only the web accepts.
import { inRoot, main, runExpo } from './lib/commands.js';
import { listFiles } from './lib/files.js';
import { installMissingPackages } from './lib/packages.js';

const PLATFORMS = ['android', 'ios'];
const OUTPUT = '.cache/phone-bundles';
// The Hermes compiler ships for Intel only on Linux.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

await main(() => {
  installMissingPackages();
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformFlags, '--output-dir', OUTPUT, ...(canCompile ? [] : ['--no-bytecode'])]);

  for (const platform of PLATFORMS) {
    const bundles = listFiles(inRoot(OUTPUT, '_expo/static/js', platform));
    if (!bundles.some((file) => file.endsWith(canCompile ? '.hbc' : '.js'))) {
      throw new Error(`No bundle was made for ${platform}.`);
    }
  }
});
