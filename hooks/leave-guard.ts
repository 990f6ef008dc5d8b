import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

/**
 * While `isGuarded`, the close button, Android's back button and the iOS swipe call `onBlocked`
 * instead of leaving the screen. Returns a function that runs `navigate` without the guard.
 */
export function useLeaveGuard(isGuarded: boolean, onBlocked: () => void) {
  const [isLeaving, setIsLeaving] = useState(false);
  const disablePrevention = usePreventRemove(isGuarded && !isLeaving, onBlocked);

  return (navigate: () => void) => {
    setIsLeaving(true);
    disablePrevention();
    navigate();
  };
}
