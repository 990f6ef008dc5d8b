import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useAuthState } from '@/hooks/auth';
import { selectOverlayKind } from '@/lib/auth/auth-state';

import { AuthOverlay } from './AuthOverlay';

/**
 * Shows the lock, or another overlay, in place of `children`. They first mount when there is no
 * overlay and then stay mounted, so a form keeps its content.
 */
export function AuthGate({ children }: { children: ReactNode }) {
  const overlayKind = useAuthState(selectOverlayKind);
  const isHidden = overlayKind !== null;
  const [isMounted, setIsMounted] = useState(!isHidden);

  if (!isHidden && !isMounted) {
    setIsMounted(true);
  }

  return (
    <>
      <View
        testID="routes"
        collapsable={false}
        aria-hidden={isHidden}
        style={isHidden ? styles.hidden : styles.visible}
      >
        {isMounted && children}
      </View>
      {isHidden && <AuthOverlay kind={overlayKind} />}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: Platform.select({
    // iOS destroys the native views under `display: none`, with their scroll and map positions.
    ios: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
    // On Android, transparent content would still take the focus of a hardware keyboard.
    default: { display: 'none' },
  }),
});
