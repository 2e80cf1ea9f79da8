import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { waitUntilForeground } from './appState';

export const authentication = {
  /** Returns the strongest enrolled method: 'biometric', 'passcode' or 'none'. */
  async getSecurityLevel() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    return level === SecurityLevel.SECRET ? 'passcode' : 'biometric';
  },

  /** Shows the system's prompt, which also offers the passcode. Returns whether it succeeded. */
  async authenticate(promptMessage) {
    // From the background, Android shows no prompt, never settles the call and refuses later ones.
    await waitUntilForeground();
    const { success } = await authenticateAsync({ promptMessage });
    return success;
  },
};
