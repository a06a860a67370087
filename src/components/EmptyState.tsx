import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  description?: string;
  action?: { label: string; onPress(): void; isLoading?: boolean };
}

export function EmptyState({
  icon,
  title,
  description,
  action,
}: EmptyStateProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`grow items-center justify-center gap-4 px-8 py-8`}>
      <View
        style={tw`w-18 h-18 rounded-3xl items-center justify-center bg-accent-surface`}
      >
        <Icon name={icon} size={34} color="accent-foreground" />
      </View>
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
