import { runJsonCommand } from './commands';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** Returns AndroidManifest.xml, Info.plist and the iOS entitlements as the config plugins leave them. */
export function introspectConfiguration() {
  const { android, ios } = runJsonCommand(['expo', 'config', '--type', 'introspect'])._internal
    .modResults;
  return {
    manifest: android.manifest.manifest,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
  };
}

function listAndroidProblems({ application: [application] }) {
  const updatesFlag = application['meta-data']?.find(
    ({ $ }) => $['android:name'] === 'expo.modules.updates.ENABLED',
  );
  return [
    application.$['android:allowBackup'] !== 'false' && 'android:allowBackup is not false',
    updatesFlag?.$['android:value'] === 'true' && 'Over-the-air updates are enabled',
  ];
}

function listIosProblems(infoPlist, entitlements) {
  const unusedKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && !USAGE_DESCRIPTION_KEYS.includes(key),
  );
  // A plugin's default text has $(PRODUCT_NAME) in place of the app's name.
  const defaultKeys = USAGE_DESCRIPTION_KEYS.filter(
    (key) => !infoPlist[key]?.includes('Hearthbook'),
  );
  return [
    ...unusedKeys.map((key) => `Info.plist has ${key}, which the app does not use`),
    ...defaultKeys.map((key) => `${key} is missing or has a plugin's default text`),
    ...Object.keys(entitlements).map((key) => `The iOS app has the entitlement ${key}`),
    infoPlist.NSAppTransportSecurity?.NSAllowsArbitraryLoads && 'NSAllowsArbitraryLoads is true',
  ];
}

export function listConfigurationProblems({ manifest, infoPlist, entitlements }) {
  return [...listAndroidProblems(manifest), ...listIosProblems(infoPlist, entitlements)].filter(
    Boolean,
  );
}
