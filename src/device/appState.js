import { AppState } from 'react-native';

export const appState = {
  /** Calls listener with 'active', 'inactive' or 'background'; returns the unsubscribe function. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

/** Resolves once the app is out of the background, and at once when it already is. */
export async function waitUntilForeground() {
  if (AppState.currentState !== 'background') return;
  await new Promise((resolve) => {
    const unsubscribe = appState.subscribe((state) => {
      if (state !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
}
