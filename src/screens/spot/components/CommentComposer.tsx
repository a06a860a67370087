import type { ReactElement, Ref } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';
import { FieldMessage } from '../../../components/FieldMessage';
import { IconButton } from '../../../components/IconButton';
import { Spinner } from '../../../components/Spinner';
import { TextField } from '../../../components/TextField';
import { COMMENT_MAX_LENGTH } from '../../../config/limits';
import { useTheme } from '../../../styles/useTheme';
import { countCharacters } from '../../../utils/text';
import { useCommentDraft } from '../hooks/useCommentDraft';

const COUNTER_MIN_LENGTH = COMMENT_MAX_LENGTH - 100;

interface CommentComposerProps {
  spotId: string;
  inputRef: Ref<TextInput>;
  onSent(): void;
}

export function CommentComposer({
  spotId,
  inputRef,
  onSent,
}: CommentComposerProps): ReactElement {
  const { tw } = useTheme();
  const draft = useCommentDraft(spotId, onSent);
  const isNearLimit = countCharacters(draft.text) >= COUNTER_MIN_LENGTH;

  return (
    <View style={tw`shrink gap-2 px-4 pt-2.5 border-t border-border`}>
      {/* With large text and the keyboard open, the message gives way to the field and Send. */}
      {draft.errorMessage && (
        <ScrollView style={tw`grow-0`}>
          <FieldMessage text={draft.errorMessage} />
        </ScrollView>
      )}
      <View style={tw`flex-row items-end gap-2`}>
        <View style={tw`flex-1`}>
          <TextField
            ref={inputRef}
            label="Add a comment"
            placeholder="Add a comment"
            isLabelHidden
            isRound
            multiline
            value={draft.text}
            onChangeText={draft.setText}
            characterLimit={isNearLimit ? COMMENT_MAX_LENGTH : undefined}
            style={tw`max-h-26`}
          />
        </View>
        <View style={tw`w-11 h-13 items-center justify-center`}>
          {draft.isSending ? (
            <Spinner />
          ) : (
            <IconButton
              icon="arrow-up"
              label="Send"
              variant={draft.canSend ? 'primary' : 'filled'}
              disabled={!draft.canSend}
              onPress={draft.sendComment}
            />
          )}
        </View>
      </View>
    </View>
  );
}
