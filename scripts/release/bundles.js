import fs from 'node:fs';
import path from 'node:path';

import { sumBy } from '../../src/domain/collections';
import { PROJECT_DIRECTORY, runPackageCommand } from './commands';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'build/release';
const DEV_PATH_PATTERN = /^(dev|scripts|tests)\//;
const REQUIRED_PATHS = [
  'modules/backup-exclusion/index.js',
  'modules/store-billing/index.js',
  'src/device/billing.js',
];
const FONT_PATH_PATTERN = /\.(otf|ttf)$/;
const EXPECTED_FONT_NAMES = [
  'Inter_400Regular.ttf',
  'Inter_500Medium.ttf',
  'Inter_600SemiBold.ttf',
  'Inter_700Bold.ttf',
  'Ionicons.ttf',
  // expo-router imports this on Android for native tabs, which the app does not use.
  'MaterialSymbols_400Regular.ttf',
];

function readOutput(relativePath) {
  return fs.readFileSync(path.join(PROJECT_DIRECTORY, OUTPUT_DIRECTORY, relativePath));
}

/** Exports each release bundle and returns { platform, byteCount, assetByteCount, sourcePaths }. */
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
    const { bundle: bundlePath, assets } = fileMetadata[platform];
    const { sources } = JSON.parse(readOutput(`${bundlePath}.map`));
    return {
      platform,
      byteCount: readOutput(bundlePath).length,
      assetByteCount: sumBy(assets, (asset) => readOutput(asset.path).length),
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
    ...sourcePaths
      .filter((sourcePath) => FONT_PATH_PATTERN.test(sourcePath))
      .map((sourcePath) => path.basename(sourcePath))
      .filter((fontName) => !EXPECTED_FONT_NAMES.includes(fontName))
      .map((fontName) => `The bundle contains the unexpected font ${fontName}`),
    ...REQUIRED_PATHS.filter((requiredPath) => !sourcePaths.includes(requiredPath)).map(
      (requiredPath) => `The bundle lacks ${requiredPath}`,
    ),
  ];
}
