import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

const MIN_HEIGHT_FOR_ICON_BELOW_HEADER = 700;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description?: string;
  action?: { label: string; onPress(): void; isLoading?: boolean };
  /** Drops the icon on a short screen, where a tall header would push the action out of view. */
  isBelowTallHeader?: boolean;
}

export function EmptyState({
  icon,
  title,
  description,
  action,
  isBelowTallHeader = false,
}: EmptyStateProps): ReactElement {
  const { tw } = useTheme();
  const { height } = useWindowDimensions();
  const isCompact =
    isBelowTallHeader && height < MIN_HEIGHT_FOR_ICON_BELOW_HEADER;
  return (
    <View
      style={tw.style(
        'grow items-center justify-center gap-4 px-8',
        isCompact ? 'py-2' : 'py-8',
      )}
    >
      {!isCompact && (
        <View
          style={tw`w-18 h-18 rounded-3xl items-center justify-center bg-accent-surface`}
        >
          <Icon name={icon} size={34} color="accent-foreground" />
        </View>
      )}
      <View style={tw`gap-1.5`}>
        <AppText variant="subheading" style={tw`text-center`}>
          {title}
        </AppText>
        {description && (
          <AppText color="foreground-muted" style={tw`text-center`}>
            {description}
          </AppText>
        )}
      </View>
      {action && <Button size="medium" style={tw`px-8`} {...action} />}
    </View>
  );
}
