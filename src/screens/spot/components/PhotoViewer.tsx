import type { ReactElement } from 'react';
import { Modal, StatusBar, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Spot } from '../../../api/spotDetail';
import { IconButton } from '../../../components/IconButton';
import { useTheme } from '../../../styles/useTheme';
import { useZoomGesture } from '../hooks/useZoomGesture';
import { MediaImage } from './MediaImage';

interface PhotoViewerProps {
  spot: Spot;
  onClose(): void;
}

/** The uncropped photo, full screen. */
export function PhotoViewer({ spot, onClose }: PhotoViewerProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { gesture, zoomStyle } = useZoomGesture(
    spot.width / spot.height,
    onClose,
  );

  return (
    <Modal
      aria-label="Photo"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={tw`flex-1 overflow-hidden bg-black`}
      >
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={spot.caption || `Photo by @${spot.authorHandle}`}
            style={tw`flex-1`}
          >
            <Animated.View style={[tw`flex-1`, zoomStyle]}>
              <MediaImage uri={spot.thumbUrl} resizeMode="contain" />
              {/* Android would otherwise decode at the view's size, which blurs when zoomed. */}
              <MediaImage
                uri={spot.mediaUrl}
                resizeMode="contain"
                resizeMethod="none"
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <IconButton
          icon="close"
          label="Close photo"
          variant="overlay"
          onPress={() => onClose()}
          style={tw.style('absolute left-4', { top: insets.top + 8 })}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}
