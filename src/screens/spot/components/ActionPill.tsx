import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { useTheme } from '../../../styles/useTheme';

interface ActionPillProps extends TouchableProps {
  icon: IconName;
  text?: string;
  isActive?: boolean;
}

export function ActionPill({
  icon,
  text,
  isActive = false,
  style,
  ...touchableProps
}: ActionPillProps): ReactElement {
  const { tw } = useTheme();
  const color = isActive ? 'accent-foreground' : 'foreground';
  return (
    <Touchable
      style={[
        tw.style(
          'flex-row items-center justify-center gap-1.5 min-h-11 min-w-11 rounded-full',
          text && 'px-3.5',
          isActive ? 'bg-accent-surface' : 'bg-surface-secondary',
        ),
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={20} color={color} />
      {text && (
        <AppText weight="semibold" color={color}>
          {text}
        </AppText>
      )}
    </Touchable>
  );
}
