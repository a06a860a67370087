import { useIsFocused } from '@react-navigation/native';
import { useIsForeground } from './useIsForeground';

/** Polling, GPS, the camera and video run only while this is true. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
