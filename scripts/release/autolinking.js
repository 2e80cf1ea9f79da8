import { runJsonCommand } from './commands';

const LOCAL_MODULE_CLASSES = {
  apple: ['BackupExclusionModule', 'StoreBillingModule'],
  android: [
    'app.hearthbook.backupexclusion.BackupExclusionModule',
    'app.hearthbook.storebilling.StoreBillingModule',
  ],
};

function runAutolinking(commandName, platform) {
  return runJsonCommand(['expo-modules-autolinking', commandName, '--platform', platform]);
}

/** Returns the Expo module classes that each platform links, and every linked Android directory. */
export function resolveNativeModules() {
  const appleModules = runAutolinking('resolve', 'apple').modules;
  const androidProjects = runAutolinking('resolve', 'android').modules.flatMap(
    ({ projects }) => projects ?? [],
  );
  const reactNativeLibraries = Object.values(
    runAutolinking('react-native-config', 'android').dependencies,
  );
  return {
    classNames: {
      apple: appleModules.flatMap(({ modules }) => modules.map((module) => module.class)),
      android: androidProjects.flatMap(({ modules }) => modules.map((module) => module.classifier)),
    },
    androidDirectories: [
      ...androidProjects.map(({ sourceDir }) => sourceDir),
      ...reactNativeLibraries.flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
    ],
  };
}

export function listAutolinkingProblems({ classNames }) {
  return Object.entries(LOCAL_MODULE_CLASSES).flatMap(([platform, expectedNames]) =>
    expectedNames
      .filter((className) => !classNames[platform].includes(className))
      .map((className) => `Autolinking for ${platform} does not find ${className}`),
  );
}
