import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../../components/ConfirmDialog';

interface BlockDialogProps {
  handle: string;
  onConfirm(): Promise<void>;
  onClosed(isBlocked: boolean): void;
}

export function BlockDialog({
  handle,
  ...dialogProps
}: BlockDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title={`Block @${handle}?`}
      description={
        "You won't see each other's spots, comments or profiles, and any follows between you end. We won't tell them.\n\nShared links stay public: anyone with a link to your spot can still open it."
      }
      confirmLabel="Block"
      isDestructive
      {...dialogProps}
    />
  );
}
