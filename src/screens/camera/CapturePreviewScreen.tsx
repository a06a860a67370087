import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { v4 as createUuid } from 'uuid';
import { useUserId } from '../../auth/AuthContext';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FieldMessage } from '../../components/FieldMessage';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { CAPTION_MAX_LENGTH } from '../../config/limits';
import { useDevice } from '../../device/DeviceContext';
import { getDeviceErrorCode } from '../../device/errors';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  addLocationConsent,
  selectHasLocationConsent,
} from '../../store/uploadQueue';
import { useTheme } from '../../styles/useTheme';
import { useUploadQueue } from '../../uploads/UploadQueueProvider';
import type { CapturePosition } from '../../utils/capture';
import type { ScreenProps } from '../../utils/routes';
import { findLengthError } from '../../utils/validation';
import { CaptureMedia } from './components/CaptureMedia';
import { PositionRow } from './components/PositionRow';
import { useCapturePosition } from './hooks/useCapturePosition';
import { useDiscardGuard } from './hooks/useDiscardGuard';

function describeStorageError(error: Error): string {
  return getDeviceErrorCode(error) === 'storage_full'
    ? 'Your phone is out of storage. Free up some space, then tap Post again.'
    : "Couldn't save this spot on your phone. Tap Post to try again.";
}

export function CapturePreviewScreen({
  route,
}: ScreenProps<'CapturePreview'>): ReactElement {
  const { capture } = route.params;
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const { crashReporting, files } = useDevice();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const dispatch = useAppDispatch();
  const queue = useUploadQueue();
  const userId = useUserId();
  const hasConsent = useAppSelector(state =>
    selectHasLocationConsent(state, userId),
  );
  const [idempotencyKey] = useState(() => createUuid());
  const [caption, setCaption] = useState('');
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const positionState = useCapturePosition(capture);
  const captionError = findLengthError(caption, CAPTION_MAX_LENGTH);

  const posting = useMutation({
    mutationFn: (position: CapturePosition) =>
      queue.enqueueCapture(capture.uri, {
        ...position,
        idempotencyKey,
        mediaType: capture.mediaType,
        caption: caption.trim(),
        capturedAt: new Date(capture.shutterTime).toISOString(),
      }),
    onSuccess: (_, { lat, lng }) => {
      guard.disableGuard();
      const createdAt = new Date().toISOString();
      openTab({ screen: 'Map', params: { focus: { lat, lng, createdAt } } });
    },
  });
  const isPosting = posting.isPending || posting.isSuccess;
  const guard = useDiscardGuard(isPosting);

  function postCapture(): void {
    Keyboard.dismiss();
    if (positionState.position) {
      posting.mutate(positionState.position);
    }
  }

  function answerConsent(isConfirmed: boolean): void {
    setIsAskingConsent(false);
    if (isConfirmed) {
      dispatch(addLocationConsent(userId));
      postCapture();
    }
  }

  function answerDiscard(isConfirmed: boolean): void {
    guard.answerQuestion(isConfirmed);
    if (isConfirmed) {
      files.remove(capture.uri).catch(crashReporting.recordError);
    }
  }

  return (
    <Screen isFullBleed>
      <FocusedStatusBar isOverDarkContent />
      <CaptureMedia capture={capture} onClose={navigation.goBack} />
      <View style={tw`shrink pt-5 rounded-t-sheet bg-surface`}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={tw`grow-0`}
          contentContainerStyle={tw`gap-4 px-5 pb-2`}
        >
          <TextField
            label="Caption"
            isLabelHidden
            placeholder="Add a caption"
            multiline
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            characterLimit={CAPTION_MAX_LENGTH}
            value={caption}
            error={captionError}
            onChangeText={setCaption}
          />
          <PositionRow state={positionState} />
        </ScrollView>
        <View
          style={tw.style('gap-3 px-5 pt-3', {
            paddingBottom: Math.max(insets.bottom, 16),
          })}
        >
          {posting.error && (
            <FieldMessage text={describeStorageError(posting.error)} />
          )}
          <View style={tw`flex-row gap-2`}>
            <Button
              label="Retake"
              variant="secondary"
              style={tw`px-7`}
              onPress={() => navigation.goBack()}
            />
            <Button
              label="Post"
              style={tw`flex-1`}
              disabled={!positionState.position || Boolean(captionError)}
              isLoading={isPosting}
              onPress={
                hasConsent ? postCapture : () => setIsAskingConsent(true)
              }
            />
          </View>
        </View>
      </View>

      {isAskingConsent && (
        <ConfirmDialog
          title="Spots are public"
          description="Anyone can see your spot and exactly where it was taken. Think twice before posting from home or school."
          confirmLabel="Post publicly"
          cancelLabel="Not now"
          onClosed={answerConsent}
        />
      )}
      {guard.isAsking && (
        <ConfirmDialog
          title={`Discard this ${capture.mediaType}?`}
          description="It hasn't been posted, and you can't get it back."
          confirmLabel="Discard"
          cancelLabel="Keep"
          isDestructive
          onClosed={answerDiscard}
        />
      )}
    </Screen>
  );
}
