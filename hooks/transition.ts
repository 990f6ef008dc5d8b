import { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';

const TRANSITION_DURATION_MS = 200;

/** The style that makes an `Animated` view ease each change, unless the user has reduced motion. */
export function useTransitionStyle(
  transitionProperty: CSSTransitionProperties['transitionProperty'],
): CSSTransitionProperties {
  return {
    transitionProperty,
    transitionDuration: useReducedMotion() ? 0 : TRANSITION_DURATION_MS,
  };
}
