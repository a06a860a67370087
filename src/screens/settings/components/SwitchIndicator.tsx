import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../../styles/theme';
import { useTheme } from '../../../styles/useTheme';

const THUMB_TRAVEL = 20;

/** Decorative: the whole row is the switch, which makes a larger target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { tw } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <View
      style={tw.style(
        'w-12.5 p-0.5 rounded-full',
        isOn ? 'bg-photo' : 'bg-foreground-muted',
      )}
    >
      <Animated.View
        style={[tw`w-6.5 h-6.5 rounded-full bg-white`, thumbStyle]}
      />
    </View>
  );
}
