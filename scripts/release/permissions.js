import fs from 'node:fs';
import path from 'node:path';

/** Every permission that the release may hold. docs/releasing.md gives the reason for each. */
const USED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.INTERNET',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];

const PERMISSION_PATTERN = /<uses-permission[^>]*?android:name="([^"]+)"/g;

/** Returns the text of the manifest in each library's Android directory that has one. */
export function readLibraryManifests(androidDirectories) {
  return androidDirectories
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map((manifestPath) => fs.readFileSync(manifestPath, 'utf8'));
}

/** Merges permissions as Gradle does: the app's tools:node="remove" overrides every library. */
function mergePermissions(appManifest, libraryManifests) {
  const appEntries = appManifest['uses-permission'].map(({ $ }) => $);
  const permissions = new Set([
    ...appEntries.map((entry) => entry['android:name']),
    ...libraryManifests.flatMap((text) =>
      Array.from(text.matchAll(PERMISSION_PATTERN), ([, name]) => name),
    ),
  ]);
  for (const entry of appEntries) {
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
  }
  return [...permissions];
}

export function listPermissionProblems(appManifest, libraryManifests) {
  const permissions = mergePermissions(appManifest, libraryManifests);
  return [
    ...permissions
      .filter((name) => !USED_PERMISSIONS.includes(name))
      .map((name) => `${name} is not used and not in android.blockedPermissions`),
    ...USED_PERMISSIONS.filter((name) => !permissions.includes(name)).map(
      (name) => `${name} is used, but is blocked or not requested`,
    ),
  ];
}
