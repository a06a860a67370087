import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useTheme } from '../../../styles/useTheme';

interface SettingsGroupProps {
  title: string;
  children: ReactNode;
}

export function SettingsGroup({
  title,
  children,
}: SettingsGroupProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2`}>
      <AppText
        role="heading"
        variant="caption"
        weight="semibold"
        color="foreground-muted"
        style={tw`px-1`}
      >
        {title}
      </AppText>
      <View style={tw`rounded-media bg-surface-secondary`}>{children}</View>
    </View>
  );
}
