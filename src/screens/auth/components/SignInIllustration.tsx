import { useState, type ReactElement } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../styles/useTheme';
import { computeIllustrationCrop } from '../illustrationCrop';
import darkHeader from '../images/header-dark.jpg';
import lightHeader from '../images/header-light.jpg';

const FADE_HEIGHT = 48;

/** Takes the height that the form leaves, so it gives way to the keyboard. */
export function SignInIllustration(): ReactElement {
  const { tw, colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const { imageHeight, topCrop, visibleHeight } = computeIllustrationCrop({
    width,
    height,
    topInset: insets.top,
  });

  return (
    <View
      aria-hidden
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[tw`grow`, { minHeight: insets.top + 24 }]}
    >
      <View
        style={[tw`absolute w-full overflow-hidden`, { height: visibleHeight }]}
      >
        <Image
          source={colorScheme === 'dark' ? darkHeader : lightHeader}
          style={[tw`absolute w-full`, { top: -topCrop, height: imageHeight }]}
        />
        <Svg width={width} height={FADE_HEIGHT} style={tw`absolute -bottom-px`}>
          <Defs>
            <LinearGradient id="illustrationFade" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.surface} stopOpacity={0} />
              <Stop offset="0.9" stopColor={colors.surface} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#illustrationFade)" />
        </Svg>
      </View>
    </View>
  );
}
