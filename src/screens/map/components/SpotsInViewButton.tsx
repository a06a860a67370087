import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { Touchable } from '../../../components/Touchable';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTheme } from '../../../styles/useTheme';
import { formatSpotsHere } from '../formatSpotsHere';
import type { MapPins } from '../hooks/useMapPins';

const PILL_CLASSES =
  'self-center max-w-full min-h-12 flex-row items-center gap-2.5 rounded-full map-control';

interface SpotsInViewButtonProps {
  pins: MapPins;
  onPress(): void;
}

export function SpotsInViewButton({
  pins: { pinsInView, isCapped, isLoading },
  onPress,
}: SpotsInViewButtonProps): ReactElement | null {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  const isOnline = useIsOnline();

  if (pinsInView.length === 0) {
    return isLoading && isOnline ? (
      <View style={tw.style(PILL_CLASSES, 'pl-4 pr-5')}>
        <Spinner />
        <AppText weight="semibold" color="foreground-muted" style={tw`shrink`}>
          Finding spots…
        </AppText>
      </View>
    ) : null;
  }

  const thumbnailCount = hasLargeText ? 1 : 3;
  const label = formatSpotsHere(pinsInView.length, isCapped);
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={tw.style(PILL_CLASSES, 'pl-2 pr-3')}
    >
      <View style={tw`flex-row pl-2.5`}>
        {pinsInView.slice(0, thumbnailCount).map(pin => (
          <View key={pin.id} style={tw`-ml-2.5 p-0.5 rounded-full bg-surface`}>
            <Image
              source={{ uri: pin.thumbUrl }}
              resizeMethod="resize"
              style={tw`w-7.5 h-7.5 rounded-full bg-border`}
            />
          </View>
        ))}
      </View>
      <AppText weight="semibold" style={tw`shrink`}>
        {label}
      </AppText>
      <Icon name="chevron-up" />
    </Touchable>
  );
}
