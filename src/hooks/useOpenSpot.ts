import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { RootNavigation } from '../utils/routes';

/** Returns a stable function that pushes a spot's detail. */
export function useOpenSpot(): (spotId: string) => void {
  const navigation = useNavigation<RootNavigation>();
  return useCallback(
    spotId => navigation.push('SpotDetail', { spotId }),
    [navigation],
  );
}
