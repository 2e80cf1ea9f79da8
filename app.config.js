const { version } = require('./package.json');

const BRAND_COLOR = '#2563EB';

module.exports = {
  name: 'Hearthbook',
  slug: 'hearthbook',
  scheme: 'hearthbook',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.hearthbook',
    supportsTablet: false,
    // Local networking lets a debug build reach Metro.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'app.hearthbook',
    allowBackup: false,
    // The template and libraries request these; scripts/release/permissions.js lists the rest.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
  },
  plugins: [
    // The sitemap is a developer's screen, which a link could open outside the lock.
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    [
      'expo-local-authentication',
      { faceIDPermission: 'Hearthbook uses Face ID to unlock your records.' },
    ],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Hearthbook uses the camera to add a photo of your child’s work to a lesson.',
        photosPermission: 'Hearthbook adds the photos you choose to a lesson as work samples.',
        microphonePermission: false,
      },
    ],
  ],
};
