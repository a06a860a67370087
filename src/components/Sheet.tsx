import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import { ToastHost } from './Toast';

/** Includes the top border that the sheet has in the dark scheme. */
const HANDLE_HEIGHT = 25;

export interface SheetHandle {
  /** `afterClose` runs when the native modal is gone, so it may navigate or open another. */
  close(afterClose?: () => void): void;
}

export interface SheetProps {
  ref?: Ref<SheetHandle>;
  /** Read by screen readers. */
  label: string;
  /** Content height at normal text size, without the safe area. The window caps it. */
  height: number;
  /** The parent unmounts the sheet here. */
  onClosed(): void;
  children: ReactNode;
}

/**
 * A bottom sheet that opens when it mounts. iOS presents one modal per parent,
 * so render a dialog or a second sheet among its children, never beside it.
 */
export function Sheet({
  ref,
  label,
  height,
  onClosed,
  children,
}: SheetProps): ReactElement {
  const { tw, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const dimensions = useWindowDimensions();
  const durationMs = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  const sheetRef = useRef<ComponentRef<typeof RBSheet>>(null);
  const afterCloseRef = useRef<() => void>(undefined);

  useEffect(() => sheetRef.current?.open(), []);

  useImperativeHandle(ref, () => ({
    close(afterClose) {
      afterCloseRef.current = afterClose;
      sheetRef.current?.close();
    },
  }));

  function finishClosing(): void {
    onClosed();
    afterCloseRef.current?.();
  }

  const bottomPadding = Math.max(insets.bottom, 12);
  const topMargin = insets.top + 12;
  const scaledHeight = height * Math.max(1, dimensions.fontScale);
  // Only iOS reports the end of the dismissal, and only iOS needs the wait.
  const waitsForDismissal = Platform.OS === 'ios';

  return (
    <RBSheet
      ref={sheetRef}
      draggable
      closeOnPressBack
      height={Math.min(
        HANDLE_HEIGHT + scaledHeight + bottomPadding,
        dimensions.height - topMargin,
      )}
      openDuration={durationMs}
      closeDuration={durationMs}
      onClose={waitsForDismissal ? undefined : finishClosing}
      customModalProps={{
        'aria-label': label,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onDismiss: waitsForDismissal ? finishClosing : undefined,
      }}
      customAvoidingViewProps={{
        behavior: 'padding',
        onAccessibilityEscape: () => sheetRef.current?.close(),
      }}
      customStyles={{
        wrapper: [tw`bg-backdrop`, { paddingTop: topMargin }],
        // `shrink` lets the sheet give way to the keyboard instead of leaving the screen.
        container: [
          tw`shrink bg-surface rounded-t-sheet`,
          // The dark surface is too close to the backdrop to show the sheet's edge.
          colorScheme === 'dark' && tw`border border-b-0 border-border`,
          { paddingBottom: bottomPadding },
        ],
        draggableIcon: tw`w-9 h-1 bg-border`,
      }}
    >
      {children}
      <ToastHost top={HANDLE_HEIGHT} />
    </RBSheet>
  );
}
