import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { classes: 'bg-foreground', color: 'surface' },
  secondary: {
    classes: 'bg-surface border border-border',
    color: 'foreground',
  },
  danger: { classes: 'bg-danger', color: 'surface' },
  plain: { classes: '', color: 'foreground' },
} satisfies Record<string, { classes: string; color: ColorName }>;

const SIZE_CLASSES = {
  large: 'min-h-13 px-4 rounded-control',
  medium: 'min-h-11 px-4 rounded-control',
  pill: 'min-h-11 px-4.5 rounded-full',
};

export interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconName;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { tw } = useTheme();
  const { classes, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        tw.style(
          'items-center justify-center py-2',
          classes,
          SIZE_CLASSES[size],
          disabled && 'opacity-30',
        ),
        style,
      ]}
      {...touchableProps}
    >
      {/* The label keeps its space while loading, so the button does not change size. */}
      <View
        style={tw.style(
          'flex-row items-center gap-2 max-w-full',
          isLoading && 'opacity-0',
        )}
      >
        {icon && <Icon name={icon} size={20} color={color} />}
        <AppText
          weight="semibold"
          color={color}
          style={tw`shrink min-w-0 text-center`}
        >
          {label}
        </AppText>
      </View>
      {isLoading && (
        <View style={tw`absolute inset-0 items-center justify-center`}>
          <Spinner color={color} />
        </View>
      )}
    </Touchable>
  );
}
