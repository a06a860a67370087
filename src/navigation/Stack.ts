import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootParams } from '../utils/routes';

export const Stack = createNativeStackNavigator<RootParams>();

/** Screens draw their own headers. */
export const STACK_OPTIONS = { headerShown: false };
