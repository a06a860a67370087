import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { THEMES, type ColorScheme, type Theme } from './theme';

/** Fixes the scheme for a subtree, such as the camera, which is always dark. */
export const ColorSchemeOverride = createContext<ColorScheme | null>(null);

export function useTheme(): Theme {
  const override = useContext(ColorSchemeOverride);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[override ?? systemScheme];
}
