import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { useTheme } from '../../../styles/useTheme';

export interface Fact {
  icon: IconName;
  text: string;
}

export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-3.5 p-4 rounded-media bg-surface-secondary`}>
      {facts.map(({ icon, text }) => (
        <View key={text} style={tw`flex-row gap-3.5`}>
          <Icon name={icon} size={22} color="foreground-muted" />
          <AppText style={tw`flex-1`}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}
