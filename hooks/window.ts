import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 680;
const NARROW_WINDOW_WIDTH = 350;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}

/** Large text makes a window narrow too. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();

  return width / fontScale < NARROW_WINDOW_WIDTH;
}
