// Runs before the commands that need packages, so that each works in a fresh clone.
import { main } from './lib/commands.js';
import { installMissingPackages } from './lib/packages.js';

await main(installMissingPackages);
