import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const inRoot = (...parts) => path.resolve(ROOT, ...parts);
export const readJson = (file) => JSON.parse(readFileSync(inRoot(file), 'utf8'));

/** Keeps standard output free for a command's own result, such as the file name that `npm pack` prints. */
export const TO_STDERR = ['ignore', process.stderr, process.stderr];

export function run(command, args, { env, name = command, ...options } = {}) {
  const { status, error, stdout } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    encoding: 'utf8',
    env: { ...process.env, ...env },
    ...options,
  });
  if (status !== 0) throw new Error(`${name} failed${error ? `: ${error.message}` : '.'}`);
  return stdout;
}

/** Runs an installed package's command through Node itself, which needs no shell on Windows. */
export function runTool(name, args, options) {
  const { bin } = readJson(`node_modules/${name}/package.json`);
  const script = inRoot('node_modules', name, typeof bin === 'string' ? bin : bin[name]);
  return run(process.execPath, [script, ...args], { name, ...options });
}

export const runExpo = (args, { env, ...options } = {}) =>
  runTool('expo', args, { env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env }, ...options });

/** Ends a script with its failure's message in place of a stack trace. */
export async function main(work) {
  try {
    await work();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
