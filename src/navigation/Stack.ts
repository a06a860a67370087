import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import type { RootParams } from '../utils/routes';

export const Stack = createNativeStackNavigator<RootParams>();

export function useStackOptions(): NativeStackNavigationOptions {
  return {
    // Screens draw their own headers.
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'default',
  };
}
