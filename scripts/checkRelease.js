// Checks what the stores would receive, without a native build. Run with `npm run check:release`.
import { listAutolinkingProblems, resolveNativeModules } from './release/autolinking';
import { exportBundles, listBundleProblems } from './release/bundles';
import { introspectConfiguration, listConfigurationProblems } from './release/configuration';
import { listPermissionProblems, readLibraryManifests } from './release/permissions';

const BYTES_PER_MEGABYTE = 1_000_000;

function formatMegabytes(byteCount) {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function reportCheck(checkName, problems) {
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${checkName}`);
  for (const problem of problems) console.log(`     ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

const configuration = introspectConfiguration();
const nativeModules = resolveNativeModules();
reportCheck('configuration', listConfigurationProblems(configuration));
reportCheck(
  'Android permissions',
  listPermissionProblems(
    configuration.manifest,
    readLibraryManifests(nativeModules.androidDirectories),
  ),
);
reportCheck('autolinking', listAutolinkingProblems(nativeModules));

for (const { platform, byteCount, assetByteCount, sourcePaths } of exportBundles()) {
  const sizes = `${formatMegabytes(byteCount)}, assets ${formatMegabytes(assetByteCount)}`;
  reportCheck(
    `${platform} bundle: ${sizes}, ${sourcePaths.length} source files`,
    listBundleProblems(sourcePaths),
  );
}
