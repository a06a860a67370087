import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.35;

/** True from the text size at which a row's parts no longer fit side by side. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
