import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface StatusPillProps {
  icon?: IconName;
  text: string;
  onRetry?(): void;
}

export function StatusPill({
  icon,
  text,
  onRetry,
}: StatusPillProps): ReactElement {
  const { tw } = useTheme();
  useAnnouncement(text);
  return (
    <View
      style={tw`self-center max-w-full flex-row items-center gap-2 min-h-9 px-3.5 rounded-[22px] bg-cluster floating`}
    >
      {icon && <Icon name={icon} size={18} color="white" />}
      <AppText
        variant="caption"
        weight="semibold"
        color="white"
        style={tw`shrink py-2`}
      >
        {text}
      </AppText>
      {onRetry && (
        <Touchable
          onPress={() => onRetry()}
          style={tw`min-h-11 min-w-11 items-center justify-center`}
        >
          <AppText variant="caption" weight="bold" color="photo">
            Retry
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
