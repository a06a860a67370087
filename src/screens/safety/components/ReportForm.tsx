import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { ReasonCode } from '../../../api/reports';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SubmitButton } from '../../../components/SubmitButton';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { REPORT_NOTE_MAX_LENGTH } from '../../../config/limits';
import { useTheme } from '../../../styles/useTheme';
import { findLengthError } from '../../../utils/validation';
import { REPORT_REASONS } from '../reportReasons';

interface ReportFormProps {
  reasonCode: ReasonCode;
  note: string;
  error: Error | null;
  isSending: boolean;
  onNoteChange(note: string): void;
  onChangeReason(): void;
  onSend(): void;
}

export function ReportForm({
  reasonCode,
  note,
  error,
  isSending,
  onNoteChange,
  onChangeReason,
  onSend,
}: ReportFormProps): ReactElement {
  const { tw } = useTheme();
  const { icon, label, description } = REPORT_REASONS[reasonCode];
  const noteError = findLengthError(note, REPORT_NOTE_MAX_LENGTH);
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`gap-4 px-5 pt-1 pb-3`}
      >
        <Touchable
          accessibilityHint="Changes the reason"
          disabled={isSending}
          onPress={onChangeReason}
          style={tw`flex-row items-center gap-3.5 p-4 rounded-media bg-accent-surface`}
        >
          <Icon name={icon} color="accent-foreground" />
          <View style={tw`flex-1`}>
            <AppText weight="semibold">{label}</AppText>
            <AppText variant="caption" color="foreground-muted">
              {description}
            </AppText>
          </View>
          <Icon name="pencil-outline" size={20} color="foreground-muted" />
        </Touchable>
        <TextField
          label="Note"
          isOptional
          multiline
          placeholder="Anything that helps us understand"
          characterLimit={REPORT_NOTE_MAX_LENGTH}
          readOnly={isSending}
          value={note}
          error={noteError}
          message={{
            tone: 'hint',
            text: 'If someone is in danger right now, call your local emergency number.',
          }}
          style={tw`min-h-20`}
          onChangeText={onNoteChange}
        />
      </ScrollView>
      <View style={tw`gap-2 px-5 pt-1`}>
        <SubmitButton
          label="Send report"
          error={error}
          disabled={Boolean(noteError)}
          isLoading={isSending}
          onPress={onSend}
        />
      </View>
    </>
  );
}
