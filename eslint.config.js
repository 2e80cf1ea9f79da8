const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const DEV_CODE = { regex: '(^|/)(dev|scripts|tests)/', message: 'Shipped code excludes dev code.' };
const UI_PACKAGES = {
  regex: '^(react|expo|@expo|@react-native|@reduxjs)',
  message: 'This layer imports no React, Redux or Expo package.',
};
const BARREL_PACKAGES = {
  regex: '^(date-fns|@expo/vector-icons|@expo-google-fonts/inter)$',
  message: 'Import a subpath; the package index adds every module to the bundle.',
};

/** Forbids imports from the named directories of src/, to keep data flowing one way. */
function restrictLayer(files, forbiddenLayers, otherPatterns = []) {
  const layerPattern = {
    regex: `^\\.\\./(.*/)?(${forbiddenLayers.join('|')})/`,
    message: 'Imports follow route → component → store → service → repository or device.',
  };
  const patterns = [layerPattern, DEV_CODE, BARREL_PACKAGES, ...otherPatterns];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const UI_LAYERS = ['components', 'hooks', 'store'];

const HERMES_RESTRICTIONS = [
  {
    selector: 'MemberExpression[property.name=/^(toSorted|groupBy)$/]',
    message: 'Hermes lacks Array.prototype.toSorted and Object.groupBy.',
  },
  {
    selector: "Identifier[name='__DEV__'], MemberExpression[object.name='process']",
    message: 'The entry point hands in whatever differs between environments.',
  },
];
const COLOR_RESTRICTION = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Read colors from src/theme.',
};

module.exports = defineConfig([
  { ignores: ['**/build/', '**/.expo/', 'android/', 'ios/', 'screenshots/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-var': 'error',
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['*.config.js', 'dev/**', 'scripts/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['index.js', 'app/**', 'src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_CODE, BARREL_PACKAGES] }],
      'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS, COLOR_RESTRICTION],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'],
    },
  },
  {
    files: ['src/theme/**', 'src/print/**'],
    rules: { 'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS] },
  },
  restrictLayer(['app/**', 'src/components/**', 'src/hooks/**'], ['services', 'db', 'device']),
  restrictLayer(['src/store/**'], ['components', 'hooks', 'db', 'device']),
  restrictLayer(['src/services/**'], [...UI_LAYERS, 'device'], [UI_PACKAGES]),
  restrictLayer(['src/db/**'], [...UI_LAYERS, 'services', 'device'], [UI_PACKAGES]),
  restrictLayer(['src/device/**'], [...UI_LAYERS, 'services', 'db']),
  restrictLayer(
    ['src/domain/**', 'src/print/**'],
    [...UI_LAYERS, 'services', 'db', 'device'],
    [UI_PACKAGES],
  ),
]);
