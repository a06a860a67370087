import { useQueryClient } from '@tanstack/react-query';
import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { addPostedSpot } from '../api/spotCache';
import { useUserId } from '../auth/AuthContext';
import { useToast } from '../components/Toast';
import { useDevice } from '../device/DeviceContext';
import { useIsForeground } from '../hooks/useIsForeground';
import { useIsOnline } from '../hooks/useIsOnline';
import { useAppSelector, useAppStore } from '../store/hooks';
import { selectAllUploads, type PendingUpload } from '../store/uploadQueue';
import { createRequiredContext } from '../utils/createRequiredContext';
import { UploadQueue } from './UploadQueue';

const [UploadQueueContext, useUploadQueue] =
  createRequiredContext<UploadQueue>('UploadQueueContext');

export { useUploadQueue };

/** Runs the signed-in account's queue, whichever screen is open. */
export function UploadQueueProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const userId = useUserId();
  const store = useAppStore();
  const device = useDevice();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  const queue = useMemo(
    () =>
      new UploadQueue({
        userId,
        store,
        device,
        onPosted: spot => addPostedSpot(queryClient, spot),
        onBatchPosted: spotCount =>
          showToast(
            spotCount === 1
              ? 'Your spot is on the map.'
              : `Your ${spotCount} spots are on the map.`,
          ),
        onFailed: () => showToast("A spot couldn't be posted."),
      }),
    [device, queryClient, showToast, store, userId],
  );

  // AuthProvider changes the token in a layout effect: after this cleanup, and before `start`.
  useLayoutEffect(() => () => queue.stop(), [queue]);

  useEffect(() => {
    if (isOnline && isForeground) {
      queue.requestPass();
    }
  }, [isForeground, isOnline, queue]);

  useEffect(() => queue.start(), [queue]);

  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}

/** The signed-in account's captures, oldest first. */
export function usePendingUploads(): PendingUpload[] {
  const userId = useUserId();
  const uploads = useAppSelector(selectAllUploads);
  return uploads.filter(upload => upload.userId === userId);
}

/** Progress of the running compression or upload, from 0 to 1. */
export function useUploadProgress(): number {
  const { progress } = useUploadQueue();
  return useSyncExternalStore(progress.subscribe, progress.getFraction);
}
