import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useTheme } from '../../../styles/useTheme';

export interface InfoRowProps {
  icon: IconName;
  title: string;
  description: string;
  trailing?: ReactNode;
}

export function InfoRow({
  icon,
  title,
  description,
  trailing,
}: InfoRowProps): ReactElement {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <View style={tw`flex-row items-center gap-3`}>
      {!hasLargeText && (
        <View
          style={tw`w-11 h-11 rounded-full items-center justify-center bg-accent-surface`}
        >
          <Icon name={icon} color="accent-foreground" />
        </View>
      )}
      <View accessible style={tw`flex-1`}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="caption" color="foreground-muted">
          {description}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}
