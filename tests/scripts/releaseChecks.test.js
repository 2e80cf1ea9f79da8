import { listAutolinkingProblems } from '../../scripts/release/autolinking';
import { listBundleProblems } from '../../scripts/release/bundles';
import { listConfigurationProblems } from '../../scripts/release/configuration';
import { listPermissionProblems } from '../../scripts/release/permissions';

const CONTACTS_PERMISSION = 'android.permission.READ_CONTACTS';
const LIBRARY_MANIFEST = `<manifest><uses-permission\n android:name="${CONTACTS_PERMISSION}" /></manifest>`;

function createConfiguration({ allowBackup = 'false', infoPlist, entitlements = {} }) {
  return {
    manifest: { application: [{ $: { 'android:allowBackup': allowBackup } }] },
    infoPlist: {
      NSCameraUsageDescription: 'Hearthbook takes photos.',
      NSFaceIDUsageDescription: 'Hearthbook unlocks.',
      NSPhotoLibraryUsageDescription: 'Hearthbook adds photos.',
      ...infoPlist,
    },
    entitlements,
  };
}

test.each(['dev/billingFake.js', 'tests/support/photos.js', 'scripts/checkRelease.js'])(
  'reports %s in a bundle',
  (sourcePath) => {
    expect(listBundleProblems([sourcePath])).toContain(`The bundle contains ${sourcePath}`);
  },
);

test('reports a font that the app does not use', () => {
  expect(listBundleProblems(['node_modules/fonts/Inter_900Black.ttf'])).toContain(
    'The bundle contains the unexpected font Inter_900Black.ttf',
  );
});

test('reports a bundle without the real billing', () => {
  expect(listBundleProblems(['index.js'])).toContain('The bundle lacks src/device/billing.js');
});

test.each([
  ['allowBackup', { allowBackup: 'true' }],
  ['NSMicrophoneUsageDescription', { infoPlist: { NSMicrophoneUsageDescription: 'Record' } }],
  [
    'NSFaceIDUsageDescription',
    { infoPlist: { NSFaceIDUsageDescription: 'Allow $(PRODUCT_NAME)' } },
  ],
  ['aps-environment', { entitlements: { 'aps-environment': 'production' } }],
])('reports an unsafe %s', (key, overrides) => {
  expect(listConfigurationProblems(createConfiguration(overrides))).toEqual([
    expect.stringContaining(key),
  ]);
});

test('reports an unused permission that a library merges in', () => {
  const problems = listPermissionProblems({ 'uses-permission': [] }, [LIBRARY_MANIFEST]);

  expect(problems).toContainEqual(expect.stringContaining(CONTACTS_PERMISSION));
});

test('accepts a library’s permission once the app blocks it', () => {
  const blockedEntry = { $: { 'android:name': CONTACTS_PERMISSION, 'tools:node': 'remove' } };

  const problems = listPermissionProblems({ 'uses-permission': [blockedEntry] }, [
    LIBRARY_MANIFEST,
  ]);

  expect(problems).not.toContainEqual(expect.stringContaining(CONTACTS_PERMISSION));
});

test('reports a local module that is not linked', () => {
  const problems = listAutolinkingProblems({ classNames: { apple: [], android: [] } });

  expect(problems).toContain('Autolinking for apple does not find StoreBillingModule');
});
