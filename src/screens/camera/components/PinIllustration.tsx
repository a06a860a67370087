import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../styles/useTheme';

function LargePin({
  mediaType,
  size,
}: {
  mediaType: 'photo' | 'video';
  size: number;
}): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`items-center pb-3`}>
      <View
        style={tw.style(`absolute bottom-1 w-6 h-6 rounded bg-${mediaType}`, {
          transform: [{ rotate: '45deg' }],
        })}
      />
      <View
        style={tw.style(
          `items-center justify-center border-[5px] border-${mediaType} bg-surface-secondary`,
          { width: size, height: size, borderRadius: size / 3 },
        )}
      >
        <Icon
          name={mediaType === 'photo' ? 'image-filter-hdr' : 'play'}
          size={size / 2}
        />
      </View>
    </View>
  );
}

/** A photo pin and a video pin, shaped as on the map. */
export function PinIllustration(): ReactElement {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`flex-row items-end gap-3`}>
      <LargePin mediaType="photo" size={96} />
      <LargePin mediaType="video" size={68} />
    </View>
  );
}
