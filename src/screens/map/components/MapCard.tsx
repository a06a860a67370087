import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useTheme } from '../../../styles/useTheme';

interface MapCardProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

/** An announced message in the middle of the map. It scrolls if the controls leave too little room. */
export function MapCard({ icon, title, children }: MapCardProps): ReactElement {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  useAnnouncement(title);

  return (
    <View style={tw`shrink max-w-full rounded-media map-control`}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={tw`items-center gap-3 px-6 py-5`}
      >
        {!hasLargeText && (
          <View
            style={tw`w-11 h-11 items-center justify-center rounded-full bg-accent-surface`}
          >
            <Icon name={icon} color="accent-foreground" />
          </View>
        )}
        <AppText weight="semibold" style={tw`text-center`}>
          {title}
        </AppText>
        {children}
      </ScrollView>
    </View>
  );
}
