import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useTheme } from '../../../styles/useTheme';

interface OptionRowProps extends TouchableProps {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  /** A chevron by default. */
  trailing?: ReactNode;
}

export function OptionRow({
  icon,
  label,
  isDestructive,
  trailing = <Icon name="chevron-right" size={22} color="foreground-muted" />,
  ...touchableProps
}: OptionRowProps): ReactElement {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  const color = isDestructive ? 'danger' : 'foreground';
  return (
    <Touchable
      aria-label={label}
      style={tw`flex-row items-center gap-3.5 min-h-13.5 px-4 py-2`}
      {...touchableProps}
    >
      {!hasLargeText && <Icon name={icon} size={22} color={color} />}
      <AppText weight="medium" color={color} style={tw`flex-1`}>
        {label}
      </AppText>
      {trailing}
    </Touchable>
  );
}
