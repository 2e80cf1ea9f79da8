import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirm } from '../components/ui/ConfirmProvider';
import { goBack } from '../components/ui/navigation';

const DISCARD_PROMPT = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the close button, a swipe or Android Back leaves a screen with unsaved changes.
 * Returns leave(navigate), which navigates (back, by default) without asking, for use after a save.
 */
export function useDiscardGuard(hasChanges, onDiscard) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isLeavingRef.current) {
      if (!(await confirm(DISCARD_PROMPT))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function leave(navigate = goBack) {
    isLeavingRef.current = true;
    navigate();
  };
}
