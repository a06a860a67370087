import { useRef, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { Sheet, type SheetHandle } from '../../components/Sheet';
import { SheetHeader } from '../../components/SheetHeader';
import { useToast } from '../../components/Toast';
import type { PendingUpload } from '../../store/uploadQueue';
import { useTheme } from '../../styles/useTheme';
import {
  usePendingUploads,
  useUploadQueue,
} from '../../uploads/UploadQueueProvider';
import { UploadRow } from './components/UploadRow';

const HEADER_HEIGHT = 60;
const ROW_HEIGHT = 122;
const MIN_ROW_COUNT = 2;

export function UploadQueueSheet({
  onClosed,
}: {
  onClosed(): void;
}): ReactElement {
  const { tw } = useTheme();
  const queue = useUploadQueue();
  const uploads = usePendingUploads();
  const showToast = useToast();
  const sheetRef = useRef<SheetHandle>(null);
  const [initialRowCount] = useState(Math.max(uploads.length, MIN_ROW_COUNT));
  const [uploadToDiscard, setUploadToDiscard] = useState<PendingUpload>();

  async function discardUpload(key: string): Promise<void> {
    if (!(await queue.discardUpload(key))) {
      showToast('It had already posted. You can delete it from your profile.');
    }
  }

  return (
    <Sheet
      ref={sheetRef}
      label="Uploads"
      height={HEADER_HEIGHT + ROW_HEIGHT * initialRowCount}
      onClosed={onClosed}
    >
      <SheetHeader
        title="Uploads"
        subtitle="Kept on this phone until they post"
        onClose={() => sheetRef.current?.close()}
      />
      <FlatList
        data={uploads}
        keyExtractor={upload => upload.idempotencyKey}
        contentContainerStyle={tw`grow px-5`}
        renderItem={({ item }) => (
          <UploadRow
            upload={item}
            onRetry={() => queue.retryUpload(item.idempotencyKey)}
            onDiscard={() => setUploadToDiscard(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon="check" title="Nothing left to post" />
        }
      />
      {uploadToDiscard && (
        <ConfirmDialog
          title={`Discard this ${uploadToDiscard.mediaType}?`}
          description="It won't be posted, and you can't get it back."
          confirmLabel="Discard"
          cancelLabel="Keep"
          isDestructive
          onConfirm={() => discardUpload(uploadToDiscard.idempotencyKey)}
          onClosed={() => setUploadToDiscard(undefined)}
        />
      )}
    </Sheet>
  );
}
