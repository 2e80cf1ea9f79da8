import * as Linking from 'expo-linking';

export const links = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
};
