import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../styles/useTheme';

interface EdgeGradientProps {
  edge: 'bottom' | 'top';
  height: number;
}

/** Darkens one edge of a picture, so that the status bar and white controls stay legible. */
export function EdgeGradient({
  edge,
  height,
}: EdgeGradientProps): ReactElement {
  const { tw, colors } = useTheme();
  const gradientId = useId();
  const [y1, y2] = edge === 'top' ? [0, 1] : [1, 0];
  return (
    <View
      aria-hidden
      style={tw.style('absolute left-0 right-0 pointer-events-none', {
        [edge]: 0,
        height,
      })}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={y1} y2={y2}>
            <Stop offset={0} stopColor={colors.black} stopOpacity={0.55} />
            <Stop offset={0.5} stopColor={colors.black} stopOpacity={0.2} />
            <Stop offset={1} stopColor={colors.black} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
