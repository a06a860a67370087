import type { ReactElement } from 'react';
import { Image, type ImageProps } from 'react-native';
import { useTheme } from '../../../styles/useTheme';

/** One layer of a media frame. It is transparent until loaded, so an earlier layer shows through. */
export function MediaImage({
  uri,
  ...imageProps
}: { uri: string } & ImageProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Image
      source={{ uri }}
      accessibilityIgnoresInvertColors
      style={tw`absolute w-full h-full`}
      {...imageProps}
    />
  );
}
