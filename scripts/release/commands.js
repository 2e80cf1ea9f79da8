import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs a command of an installed package in the project directory and returns its output. */
export function runPackageCommand(commandArguments) {
  return execFileSync('npx', ['--no', '--', ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: MAX_OUTPUT_BYTES,
    shell: process.platform === 'win32',
  });
}

export function runJsonCommand(commandArguments) {
  return JSON.parse(runPackageCommand([...commandArguments, '--json']));
}
