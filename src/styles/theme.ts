import { create, plugin, type TailwindFn } from 'twrnc';

const fixedColors = {
  photo: '#FF7A3D',
  video: '#8B5CF6',
  cluster: '#1F2A44',
  badge: '#D92D20',
  location: '#2F7BF6',
  white: '#FFFFFF',
  black: '#000000',
  /** Icons on `photo`. */
  ink: '#171513',
  /** Behind white text and icons that lie over media. */
  scrim: 'rgba(16, 17, 20, 0.62)',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  transparent: 'transparent',
};

const lightColors = {
  ...fixedColors,
  surface: '#FFFFFF',
  'surface-secondary': '#F6F4F1',
  border: '#E7E3DD',
  foreground: '#171513',
  'foreground-muted': '#6B645C',
  'accent-surface': '#FFF0E8',
  'accent-foreground': '#C2410C',
  danger: '#C62828',
  success: '#15803D',
};

const darkColors: typeof lightColors = {
  ...fixedColors,
  surface: '#101114',
  'surface-secondary': '#1B1D22',
  border: '#2B2E35',
  foreground: '#F4F4F5',
  'foreground-muted': '#A3A8B3',
  'accent-surface': '#2E1D14',
  'accent-foreground': '#FF9A6B',
  danger: '#FF7B72',
  success: '#4ADE80',
};

export type ColorName = keyof typeof lightColors;
export type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
  tw: TailwindFn;
}

/** Each weight is its own family, because Android selects a linked font by file name. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TEXT_STYLES = {
  title: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 11, lineHeight: 15 },
};

export const MOTION_DURATION_MS = 220;

const FLOATING_SHADOW = '0 6px 20px rgba(0, 0, 0, 0.14)';

function createTheme(colorScheme: ColorScheme, colors: Theme['colors']): Theme {
  const tw = create({
    theme: {
      colors,
      extend: {
        borderRadius: {
          cell: '14px',
          control: '16px',
          media: '22px',
          sheet: '28px',
        },
      },
    },
    plugins: [
      plugin(({ addUtilities }) =>
        addUtilities({
          floating: { boxShadow: FLOATING_SHADOW },
          // A list of classes cannot name another custom utility, so this one is an object.
          'map-control': {
            backgroundColor: colors.surface,
            boxShadow: FLOATING_SHADOW,
            // The border separates a dark control from dark tiles, where a shadow cannot.
            borderColor: colors.border,
            borderWidth: colorScheme === 'dark' ? 1 : 0,
          },
          'marker-shadow': { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.28)' },
        }),
      ),
    ],
  });
  return { colorScheme, colors, tw };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: createTheme('light', lightColors),
  dark: createTheme('dark', darkColors),
};
