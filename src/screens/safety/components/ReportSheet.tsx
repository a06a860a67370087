import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { describeError } from '../../../api/errorMessages';
import { sendReport, type ReasonCode } from '../../../api/reports';
import { Sheet, type SheetHandle } from '../../../components/Sheet';
import { SheetHeader } from '../../../components/SheetHeader';
import { useToast } from '../../../components/Toast';
import {
  SUBJECT_NOUNS,
  type ReportDraft,
  type ReportSubject,
} from '../reportSubject';
import { BlockDialog } from './BlockDialog';
import { ReasonList } from './ReasonList';
import { ReportConfirmation } from './ReportConfirmation';
import { ReportForm } from './ReportForm';

const SHEET_HEIGHT = 590;

export interface ReportSheetProps {
  subject: ReportSubject;
  draft: ReportDraft;
  onDraftChange(draft: ReportDraft): void;
  onReported(): void;
  onBlock(): Promise<void>;
  onClosed(): void;
}

/** Three steps in one modal: the reason, an optional note, and the offer to block. */
export function ReportSheet({
  subject,
  draft,
  onDraftChange,
  onReported,
  onBlock,
  onClosed,
}: ReportSheetProps): ReactElement {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const sheetRef = useRef<SheetHandle>(null);
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);
  const title = `Report ${SUBJECT_NOUNS[subject.type]}`;
  const closeSheet = (): void => sheetRef.current?.close();

  const sending = useMutation({
    mutationFn: (reasonCode: ReasonCode) =>
      sendReport(queryClient, {
        subjectType: subject.type,
        subjectId: subject.id,
        reasonCode,
        note: draft.note.trim(),
      }),
    onSuccess: onReported,
    onError: error => {
      // The user closed the sheet before the response arrived.
      if (!sheetRef.current) {
        showToast(`Your report wasn't sent. ${describeError(error)}`);
      }
    },
  });

  function renderStep(): ReactElement {
    if (sending.isSuccess) {
      return (
        <ReportConfirmation
          subject={subject}
          onBlock={() => setIsConfirmingBlock(true)}
          onDone={closeSheet}
        />
      );
    }
    const { reasonCode, note } = draft;
    return (
      <>
        <SheetHeader
          title={title}
          subtitle={reasonCode ? undefined : "They won't know it was you."}
          onClose={closeSheet}
        />
        {reasonCode ? (
          <ReportForm
            reasonCode={reasonCode}
            note={note}
            error={sending.error}
            isSending={sending.isPending}
            onNoteChange={text => onDraftChange({ reasonCode, note: text })}
            onChangeReason={() => onDraftChange({ reasonCode: null, note })}
            onSend={() => sending.mutate(reasonCode)}
          />
        ) : (
          <ReasonList
            onSelect={code => onDraftChange({ reasonCode: code, note })}
          />
        )}
      </>
    );
  }

  return (
    <Sheet
      ref={sheetRef}
      label={title}
      height={SHEET_HEIGHT}
      onClosed={onClosed}
    >
      {renderStep()}
      {isConfirmingBlock && (
        <BlockDialog
          handle={subject.userHandle}
          onConfirm={onBlock}
          onClosed={isBlocked => {
            setIsConfirmingBlock(false);
            if (isBlocked) {
              closeSheet();
            }
          }}
        />
      )}
    </Sheet>
  );
}
