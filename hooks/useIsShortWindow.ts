import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 740;

/** Returns whether a screen that does not scroll needs its compact layout. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
