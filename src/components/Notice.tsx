import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  icon: IconName;
  text: string;
  action: { label: string; onPress(): void };
}

/** A problem that the user can resolve elsewhere, with the way there. It is announced. */
export function Notice({ icon, text, action }: NoticeProps): ReactElement {
  const { tw } = useTheme();
  useAnnouncement(text);
  return (
    <View style={tw`gap-3 p-4 rounded-media bg-accent-surface`}>
      <View style={tw`flex-row gap-3.5`}>
        <Icon name={icon} size={22} color="accent-foreground" />
        <AppText style={tw`flex-1`}>{text}</AppText>
      </View>
      <Button size="medium" {...action} />
    </View>
  );
}
