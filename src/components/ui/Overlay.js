import { Portal, PortalProvider } from '@gorhom/portal';
import { createContext, use, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useBackHandler } from '../../hooks/useBackHandler';

const OverlayCountContext = createContext(null);

/** Draws overlays above children, in the app's own tree so that the lock can cover them. */
export function OverlayProvider({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayCountContext>
  );
}

/**
 * A modal layer, shown while mounted. Props reach children one render late, so a controlled input
 * keeps its state in a component inside the overlay.
 */
export function Overlay({ label, onClose, children }) {
  const setOverlayCount = use(OverlayCountContext);
  useBackHandler(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(150)}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}

export function Backdrop({ color, onPress }) {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: color }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
