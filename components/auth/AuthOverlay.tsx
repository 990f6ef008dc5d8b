import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { useAuthStore } from '@/context/auth';
import { useHardwareBack } from '@/hooks/navigation';
import type { AuthOverlayKind } from '@/lib/auth/auth-state';

import { BiometricOfferScreen } from './BiometricOfferScreen';
import { KeyLostScreen } from './KeyLostScreen';
import { LockScreen } from './LockScreen';
import { StorageUnavailableScreen } from './StorageUnavailableScreen';

function OverlayScreen({ kind }: { kind: AuthOverlayKind }) {
  switch (kind) {
    case 'biometric_offer':
      return <BiometricOfferScreen />;
    case 'storage_unavailable':
      return <StorageUnavailableScreen />;
    case 'key_lost':
      return <KeyLostScreen />;
    default:
      // The key clears a password that was left in the field before the app locked.
      return <LockScreen key={kind} reason={kind} />;
  }
}

export function AuthOverlay({ kind }: { kind: AuthOverlayKind }) {
  const { cancelSignInRequest } = useAuthStore();

  // Back never reaches the routes beneath. It closes only the overlay that the user opened.
  useHardwareBack(kind === 'sign_in_requested' ? cancelSignInRequest : BackHandler.exitApp);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <>
      <StatusBar style="dark" />
      <OverlayScreen kind={kind} />
    </>
  );
}
