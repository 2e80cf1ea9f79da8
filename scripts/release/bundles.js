import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runPackageCommand } from './commands';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'build/release';
const DEV_PATH_PATTERN = /^(dev|scripts|tests)\//;
const REQUIRED_PATHS = [
  'modules/backup-exclusion/index.js',
  'modules/store-billing/index.js',
  'src/device/billing.js',
];

function readOutput(relativePath) {
  return fs.readFileSync(path.join(PROJECT_DIRECTORY, OUTPUT_DIRECTORY, relativePath));
}

/** Exports each release bundle and returns { platform, byteCount, sourcePaths } for it. */
export function exportBundles() {
  runPackageCommand([
    'expo',
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    // The Hermes compiler ships no binary for Linux on Arm.
    ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
  ]);
  const { fileMetadata } = JSON.parse(readOutput('metadata.json'));
  return PLATFORMS.map((platform) => {
    const bundlePath = fileMetadata[platform].bundle;
    const { sources } = JSON.parse(readOutput(`${bundlePath}.map`));
    return {
      platform,
      byteCount: readOutput(bundlePath).length,
      sourcePaths: sources.map((source) => source.replace(/^\//, '')),
    };
  });
}

/** sourcePaths are relative to the project; finding REQUIRED_PATHS among them also proves that. */
export function listBundleProblems(sourcePaths) {
  return [
    ...sourcePaths
      .filter((sourcePath) => DEV_PATH_PATTERN.test(sourcePath))
      .map((sourcePath) => `The bundle contains ${sourcePath}`),
    ...REQUIRED_PATHS.filter((requiredPath) => !sourcePaths.includes(requiredPath)).map(
      (requiredPath) => `The bundle lacks ${requiredPath}`,
    ),
  ];
}
