import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose(): void;
}

export function SheetHeader({
  title,
  subtitle,
  onClose,
}: SheetHeaderProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-3 pl-5 pr-4 pb-3`}>
      <View style={tw`flex-1`}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="foreground-muted">
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton
        icon="close"
        label="Close"
        variant="filled"
        onPress={() => onClose()}
      />
    </View>
  );
}
