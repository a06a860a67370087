import { useWindowDimensions, type ViewStyle } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../../styles/theme';

const MAX_SCALE = 5;
const CLOSE_UP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;
const TIMING = { duration: MOTION_DURATION_MS };

interface ZoomGesture {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  zoomStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** Pinch, pan and double tap for a photo that fits the window. A vertical swipe at scale 1 dismisses. */
export function useZoomGesture(
  aspectRatio: number,
  onDismiss: () => void,
): ZoomGesture {
  const { width, height } = useWindowDimensions();
  const photoWidth = Math.min(width, height * aspectRatio);
  const photoHeight = photoWidth / aspectRatio;
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Animates to the nearest offset at which the photo covers as much of the window as it can. */
  function settleAt(targetScale: number, x: number, y: number): void {
    'worklet';
    const maxX = Math.max(0, (photoWidth * targetScale - width) / 2);
    const maxY = Math.max(0, (photoHeight * targetScale - height) / 2);
    scale.set(withTiming(targetScale, TIMING));
    offsetX.set(withTiming(clamp(x, -maxX, maxX), TIMING));
    offsetY.set(withTiming(clamp(y, -maxY, maxY), TIMING));
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale.get();
      // The point between the fingers stays in place.
      offsetX.set(x => x * ratio + (focalX - width / 2) * (1 - ratio));
      offsetY.set(y => y * ratio + (focalY - height / 2) * (1 - ratio));
      scale.set(nextScale);
    },
    onDeactivate: () => settleAt(scale.get(), offsetX.get(), offsetY.get()),
  });

  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(x => x + changeX);
      offsetY.set(y => y + changeY);
    },
    onDeactivate: ({ translationY }) => {
      if (scale.get() === 1 && Math.abs(translationY) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        settleAt(scale.get(), offsetX.get(), offsetY.get());
      }
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      const targetScale = scale.get() > 1 ? 1 : CLOSE_UP_SCALE;
      settleAt(
        targetScale,
        (x - width / 2) * (1 - targetScale),
        (y - height / 2) * (1 - targetScale),
      );
    },
  });

  const zoomStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return { gesture: useSimultaneousGestures(pinch, pan, doubleTap), zoomStyle };
}
