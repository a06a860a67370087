import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Spot } from '../../../api/spotDetail';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../styles/useTheme';
import { formatDayAndTime } from '../../../utils/format';
import { useSpotNavigation } from '../hooks/useSpotNavigation';
import { SpotMenu } from './SpotMenu';

const NOTABLE_POSTING_DELAY_MS = 60 * 60_000;

interface SpotAuthorRowProps {
  spot: Spot;
  subtitle: string;
  /** Called when the spot has left the cache through its menu. */
  onRemoved?(): void;
}

export function SpotAuthorRow({
  spot,
  subtitle,
  onRemoved,
}: SpotAuthorRowProps): ReactElement {
  const { tw } = useTheme();
  const { openProfile } = useSpotNavigation();
  const postingDelayMs =
    Date.parse(spot.createdAt) - Date.parse(spot.capturedAt);

  return (
    <View style={tw`flex-row items-center -mr-1.5`}>
      <Touchable
        accessibilityHint="Opens the profile"
        onPress={() => openProfile(spot.authorId)}
        style={tw`flex-1 flex-row items-center gap-2.5 min-h-11`}
      >
        <Avatar
          photoUrl={spot.authorPhotoUrl}
          name={spot.authorDisplayName}
          size={40}
        />
        <View style={tw`flex-1`}>
          <AppText weight="semibold" numberOfLines={1}>
            @{spot.authorHandle}
          </AppText>
          <AppText variant="caption" color="foreground-muted">
            {subtitle}
          </AppText>
          {postingDelayMs > NOTABLE_POSTING_DELAY_MS && (
            <AppText variant="caption" color="foreground-muted">
              Taken {formatDayAndTime(new Date(spot.capturedAt))}
            </AppText>
          )}
        </View>
      </Touchable>
      <SpotMenu spot={spot} onRemoved={onRemoved} />
    </View>
  );
}
