import { shareAsync } from 'expo-sharing';

export const sharing = {
  /** Opens the share sheet. It resolves alike whether the parent shares or cancels. */
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
