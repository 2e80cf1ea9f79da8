import { createContext, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const DURATIONS_MS = { success: 2500, error: 7000 };
const ICON_NAMES = { success: 'checkmark-circle', error: 'alert-circle' };

const ToastContext = createContext(null);

/** Returns showToast(message, tone), where tone is 'success' (the default) or 'error'. */
export function useToast() {
  return use(ToastContext);
}

export function ToastProvider({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message, tone = 'success') => setToast({ message, tone }), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  // At the top, a toast covers neither the keyboard nor the main button.
  return (
    <ToastContext value={showToast}>
      <View collapsable={false} style={styles.content}>
        {children}
      </View>
      {toast && (
        <Animated.View
          entering={FadeIn.duration(150)}
          style={[styles.toast, { top: insets.top + SPACING.sm }]}
        >
          <Icon name={ICON_NAMES[toast.tone]} color="onSolid" />
          <Text variant="bodyMedium" color="onSolid" style={styles.message}>
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flex: 1 },
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 14,
    borderRadius: RADIUS.control,
    backgroundColor: colors.toast,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
