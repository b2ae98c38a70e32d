import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'microsoft-edge',
  'microsoft-edge-stable',
];
const MAC_APPS = ['Google Chrome', 'Microsoft Edge', 'Chromium'];
const WINDOWS_PROGRAMS = [
  'Google/Chrome/Application/chrome.exe',
  'Microsoft/Edge/Application/msedge.exe',
  'Chromium/Application/chrome.exe',
];

const combine = (folders, names) =>
  names.flatMap((name) => folders.filter(Boolean).map((folder) => path.join(folder, name)));

function usualPlaces({ env, platform }) {
  if (platform === 'win32') {
    return combine([env.LOCALAPPDATA, env.PROGRAMFILES, env['PROGRAMFILES(X86)']], WINDOWS_PROGRAMS);
  }
  if (platform === 'darwin') {
    const programs = MAC_APPS.map((name) => `${name}.app/Contents/MacOS/${name}`);
    return combine(['/Applications', path.join(homedir(), 'Applications')], programs);
  }
  return combine(searchPath(env), COMMANDS);
}

const searchPath = (env) => (env.PATH ?? '').split(path.delimiter);

/** The path of Chromium, Chrome or Edge: `$CHROMIUM`, else an installed one, else undefined. */
export function findChromium({ env, platform } = process) {
  if (!env.CHROMIUM) return usualPlaces({ env, platform }).find(existsSync);
  const chosen = [env.CHROMIUM, ...combine(searchPath(env), [env.CHROMIUM])].find(existsSync);
  if (!chosen) throw new Error(`CHROMIUM is set to "${env.CHROMIUM}", which does not exist.`);
  return path.resolve(chosen);
}
