import { useQueryClient } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { blockUser, removeUserFromCache } from '../../../api/blocks';
import { useToast } from '../../../components/Toast';
import { useDeferUntilUnmount } from '../hooks/useDeferUntilUnmount';
import { BlockDialog } from './BlockDialog';
import { ReportSheet, type ReportSheetProps } from './ReportSheet';

export interface SafetyModalProps extends Omit<
  ReportSheetProps,
  'onBlock' | 'onClosed'
> {
  action: 'block' | 'report';
  hideSubject?(): void;
  onClosed(isSubjectHidden: boolean): void;
}

/**
 * Hiding the subject unmounts the menu that renders this modal, and iOS cannot dismiss two
 * modals at once. So the cache changes when the modal is gone, however that comes about.
 */
export function SafetyModal({
  action,
  hideSubject,
  onReported,
  onClosed,
  ...sheetProps
}: SafetyModalProps): ReactElement {
  const { userId, userHandle } = sheetProps.subject;
  const queryClient = useQueryClient();
  const showToast = useToast();
  const deferUntilUnmount = useDeferUntilUnmount();
  const isSubjectHiddenRef = useRef(false);

  function finishReport(): void {
    onReported();
    if (hideSubject) {
      isSubjectHiddenRef.current = true;
      deferUntilUnmount(hideSubject);
    }
  }

  async function blockSubjectUser(): Promise<void> {
    await blockUser(userId);
    isSubjectHiddenRef.current = true;
    deferUntilUnmount(() => {
      removeUserFromCache(queryClient, userId);
      showToast(`You blocked @${userHandle}.`);
    });
  }

  const finishClosing = (): void => onClosed(isSubjectHiddenRef.current);

  return action === 'block' ? (
    <BlockDialog
      handle={userHandle}
      onConfirm={blockSubjectUser}
      onClosed={finishClosing}
    />
  ) : (
    <ReportSheet
      {...sheetProps}
      onReported={finishReport}
      onBlock={blockSubjectUser}
      onClosed={finishClosing}
    />
  );
}
