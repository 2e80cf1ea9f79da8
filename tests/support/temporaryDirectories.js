import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const directories = [];

/** Creates a directory that is removed after the current test. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'hearthbook-'));
  directories.push(directory);
  return directory;
}

export function removeTemporaryDirectories() {
  for (const directory of directories.splice(0))
    fs.rmSync(directory, { recursive: true, force: true });
}
