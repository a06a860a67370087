import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../styles/useTheme';

const PULSE_DURATION_MS = 800;

/** Pulses the `SkeletonBlock`s inside it, which are laid out like the awaited content. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(
        withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
      );
    }
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={pulseStyle}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const { tw } = useTheme();
  return <View style={[tw`rounded-lg bg-surface-secondary`, style]} />;
}
