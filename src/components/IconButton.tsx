import type { ReactElement } from 'react';
import { useTheme } from '../styles/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  plain: { classes: '', color: 'foreground' },
  filled: { classes: 'bg-surface-secondary', color: 'foreground' },
  primary: { classes: 'bg-foreground', color: 'surface' },
  overlay: { classes: 'bg-scrim', color: 'white' },
} as const;

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof VARIANTS;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  iconSize,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { tw } = useTheme();
  const { classes, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        tw.style(
          'w-11 h-11 rounded-full items-center justify-center',
          classes,
          touchableProps.disabled && 'opacity-50',
        ),
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}
