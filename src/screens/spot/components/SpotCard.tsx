import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useTheme } from '../../../styles/useTheme';
import { formatAge, formatCoordinate } from '../../../utils/format';
import { SpotActions } from './SpotActions';
import { SpotAuthorRow } from './SpotAuthorRow';
import { SpotMedia, type SpotMediaProps } from './SpotMedia';

interface SpotCardProps extends SpotMediaProps {
  onOpen(spotId: string): void;
}

/** A spot in the feed. */
export const SpotCard = memo(function Card({
  spot,
  onOpen,
  ...mediaProps
}: SpotCardProps) {
  const { tw } = useTheme();
  const place = spot.placeLabel ?? formatCoordinate(spot);
  return (
    <View role="article" style={tw`gap-2 px-4 pb-5`}>
      <SpotAuthorRow
        spot={spot}
        subtitle={`${place} · ${formatAge(spot.createdAt, 'short')}`}
      />
      <SpotMedia spot={spot} {...mediaProps} />
      <View style={tw`gap-2.5 mt-1`}>
        {spot.caption !== '' && <AppText>{spot.caption}</AppText>}
        <SpotActions spot={spot} onCommentsPress={() => onOpen(spot.id)} />
      </View>
    </View>
  );
});
