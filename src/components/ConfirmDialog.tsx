import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { describeError } from '../api/errorMessages';
import { MOTION_DURATION_MS } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { FieldMessage } from './FieldMessage';

interface ConfirmDialogProps {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs while the dialog stays open. If it rejects, the dialog shows the error. */
  onConfirm?(): unknown;
  /** Called when the dialog is gone. The parent unmounts it here, and may navigate. */
  onClosed(isConfirmed: boolean): void;
}

/** A question that opens when it mounts. */
export function ConfirmDialog({
  title,
  description,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClosed,
}: ConfirmDialogProps): ReactElement {
  const { tw } = useTheme();
  const { width, height } = useWindowDimensions();
  // react-native-modal treats a duration of 0 as its default.
  const durationMs = useReducedMotion() ? 1 : MOTION_DURATION_MS;
  const [isVisible, setIsVisible] = useState(true);
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isConfirmedRef = useRef(false);
  const isShownRef = useRef(false);

  async function confirmAction(): Promise<void> {
    setIsConfirming(true);
    setErrorMessage(null);
    try {
      await onConfirm?.();
      isConfirmedRef.current = true;
      setIsVisible(false);
    } catch (error) {
      setErrorMessage(describeError(error));
      setIsConfirming(false);
    }
  }

  function cancelAction(): void {
    if (!isConfirming) {
      setIsVisible(false);
    }
  }

  return (
    <Modal
      aria-label={title}
      isVisible={isVisible}
      statusBarTranslucent
      useNativeDriver
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropOpacity={0.5}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      deviceWidth={width}
      deviceHeight={height}
      onBackButtonPress={cancelAction}
      // The second tap of a double tap on the opening button lands on the backdrop.
      onBackdropPress={() => isShownRef.current && cancelAction()}
      onModalShow={() => {
        isShownRef.current = true;
      }}
      onModalHide={() => onClosed(isConfirmedRef.current)}
      style={tw`mx-6 my-12 items-center`}
    >
      <View
        onAccessibilityEscape={cancelAction}
        style={tw`w-full max-w-88 shrink rounded-sheet border border-border bg-surface`}
      >
        <ScrollView contentContainerStyle={tw`gap-2 px-6 pt-6`}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="foreground-muted">{description}</AppText>
        </ScrollView>
        <View style={tw`gap-2 px-6 pt-5 pb-6`}>
          {errorMessage && <FieldMessage text={errorMessage} />}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isConfirming}
            onPress={confirmAction}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            onPress={cancelAction}
          />
        </View>
      </View>
    </Modal>
  );
}
