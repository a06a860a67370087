import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { RootNavigation, RootParams } from '../utils/routes';

/** Returns a function that leaves any pushed screens and selects a tab. */
export function useOpenTab(): (target: RootParams['Tabs']) => void {
  const navigation = useNavigation<RootNavigation>();
  return useCallback(
    target => navigation.navigate('Tabs', target, { pop: true }),
    [navigation],
  );
}
