import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../../styles/useTheme';
import { RECORDING_STOP_SEC } from '../hooks/useShutter';

export const RING_SIZE = 104;

const STROKE_WIDTH = 6;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Fills from the moment it mounts until the automatic stop. */
export function RecordingRing(): ReactElement {
  const { colors } = useTheme();
  const dashOffset = useSharedValue(CIRCUMFERENCE);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: dashOffset.get(),
  }));

  useEffect(() => {
    dashOffset.set(
      withTiming(0, {
        duration: RECORDING_STOP_SEC * 1000,
        easing: Easing.linear,
        // The ring is information: under Reduce Motion it must not jump to full.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [dashOffset]);

  return (
    <Svg width={RING_SIZE} height={RING_SIZE}>
      <Circle {...CIRCLE_PROPS} stroke={colors.white} strokeOpacity={0.4} />
      <AnimatedCircle
        {...CIRCLE_PROPS}
        animatedProps={animatedProps}
        stroke={colors.video}
        strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
        strokeLinecap="round"
        transform={`rotate(-90 ${CENTER} ${CENTER})`}
      />
    </Svg>
  );
}
