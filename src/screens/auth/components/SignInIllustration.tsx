import { useState, type ReactElement } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../styles/useTheme';
import darkHeader from '../images/header-dark.jpg';
import lightHeader from '../images/header-light.jpg';

const IMAGE_ASPECT_RATIO = 1170 / 1260;
/** The top edge of the highest pin, as a fraction of the image's height. */
const PIN_TOP_FRACTION = 200 / 1260;
const STATUS_BAR_MARGIN = 6;
const FADE_HEIGHT = 48;

/** Takes the height that the form leaves, so it gives way to the keyboard. */
export function SignInIllustration(): ReactElement {
  const { tw, colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);

  // The top is cropped until the pins would reach the status bar, then the bottom is.
  const imageHeight = Math.max(height, width / IMAGE_ASPECT_RATIO);
  const maxTopCrop = Math.max(
    0,
    imageHeight * PIN_TOP_FRACTION - insets.top - STATUS_BAR_MARGIN,
  );
  const topCrop = Math.min(imageHeight - height, maxTopCrop);

  return (
    <View
      aria-hidden
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[tw`grow overflow-hidden`, { minHeight: insets.top + 24 }]}
    >
      <Image
        source={colorScheme === 'dark' ? darkHeader : lightHeader}
        style={[tw`absolute w-full`, { top: -topCrop, height: imageHeight }]}
      />
      <Svg width={width} height={FADE_HEIGHT} style={tw`absolute -bottom-px`}>
        <Defs>
          <LinearGradient id="illustrationFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.surface} stopOpacity={0} />
            <Stop offset="0.85" stopColor={colors.surface} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#illustrationFade)" />
      </Svg>
    </View>
  );
}
