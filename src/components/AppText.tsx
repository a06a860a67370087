import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { FONT_FAMILIES, TEXT_STYLES, type ColorName } from '../styles/theme';
import { useTheme } from '../styles/useTheme';

type Variant = keyof typeof TEXT_STYLES;
type Weight = keyof typeof FONT_FAMILIES;

const DEFAULT_WEIGHTS: Record<Variant, Weight> = {
  title: 'bold',
  heading: 'bold',
  subheading: 'semibold',
  body: 'regular',
  caption: 'regular',
  label: 'medium',
};

export const MAX_FONT_SCALE = 2;

/** Headings grow less, as in both platforms' own scales, so that a long word still fits on a line. */
const MAX_FONT_SCALES: Record<Variant, number> = {
  title: 1.4,
  heading: 1.6,
  subheading: 1.8,
  body: MAX_FONT_SCALE,
  caption: MAX_FONT_SCALE,
  label: MAX_FONT_SCALE,
};

export interface AppTextProps extends TextProps {
  variant?: Variant;
  weight?: Weight;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  weight = DEFAULT_WEIGHTS[variant],
  color = 'foreground',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TEXT_STYLES[variant],
        { fontFamily: FONT_FAMILIES[weight], color: colors[color] },
        style,
      ]}
      {...textProps}
    />
  );
}
