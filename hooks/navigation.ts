import { useRouter } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Returns to the previous screen, or to the home screen when a deep link opened this one. */
export function useGoBack(): () => void {
  const router = useRouter();

  return useCallback(() => {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace('/');
    }
  }, [router]);
}

/** Replaces the action of Android's back button while the calling component is mounted. */
export function useHardwareBack(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });

    return () => subscription.remove();
  }, []);
}
