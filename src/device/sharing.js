import { shareAsync } from 'expo-sharing';

import { waitUntilForeground } from './appState';

export const sharing = {
  /** Opens the share sheet. It resolves alike whether the parent shares or cancels. */
  async shareFile(uri, mimeType) {
    // Android blocks an activity that an app starts from the background.
    await waitUntilForeground();
    await shareAsync(uri, { mimeType });
  },
};
