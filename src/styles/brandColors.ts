import type { ColorScheme } from './theme';

interface ButtonColors {
  fill: string;
  stroke: string;
  text: string;
}

/** Prescribed by each provider's rules for sign-in buttons, so they do not follow the theme. */
export const SIGN_IN_BUTTON_COLORS: Record<
  'apple' | 'google',
  Record<ColorScheme, ButtonColors>
> = {
  apple: {
    light: { fill: '#FFFFFF', stroke: '#000000', text: '#000000' },
    dark: { fill: '#FFFFFF', stroke: '#FFFFFF', text: '#000000' },
  },
  google: {
    light: { fill: '#FFFFFF', stroke: '#747775', text: '#1F1F1F' },
    dark: { fill: '#131314', stroke: '#8E918F', text: '#E3E3E3' },
  },
};

export const GOOGLE_LOGO_COLORS = {
  blue: '#4285F4',
  green: '#34A853',
  red: '#EA4335',
  yellow: '#FBBC05',
};
