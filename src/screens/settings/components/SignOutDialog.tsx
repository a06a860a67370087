import type { ReactElement } from 'react';
import { useAuth } from '../../../auth/AuthContext';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { usePendingUploads } from '../../../uploads/UploadQueueProvider';
import { formatQuantity } from '../../../utils/format';

function describeSignOut(uploadCount: number): string {
  if (uploadCount === 0) {
    return 'Your spots stay on the map. You can sign in again at any time.';
  }
  const spots = formatQuantity(uploadCount, 'spot');
  return uploadCount === 1
    ? `${spots} hasn't posted yet. It stays on this phone until you sign in to this account again.`
    : `${spots} haven't posted yet. They stay on this phone until you sign in to this account again.`;
}

export function SignOutDialog({
  onClosed,
}: {
  onClosed(): void;
}): ReactElement {
  const { signOut } = useAuth();
  const uploadCount = usePendingUploads().length;
  return (
    <ConfirmDialog
      title="Sign out?"
      description={describeSignOut(uploadCount)}
      confirmLabel="Sign out"
      onClosed={isConfirmed => {
        onClosed();
        // Signing out unmounts every screen, so it waits until the dialog has closed.
        if (isConfirmed) {
          signOut();
        }
      }}
    />
  );
}
