import { TRANSCODE_POLL_INTERVAL_MS } from '../api/spotDetail';
import type { Schemas } from '../api/types';
import type { AppStore } from '../store/store';
import { removeAccountRecords, type PendingUpload } from '../store/uploadQueue';
import { CancellationQueue } from './CancellationQueue';
import { CaptureStorage, type NewUpload } from './CaptureStorage';
import { ProgressStore } from './ProgressStore';
import { postUpload, type Attempt } from './postUpload';
import { classifyFailure } from './retryPolicy';

interface UploadQueueOptions {
  userId: string;
  store: AppStore;
  device: Attempt['device'];
  onPosted(spot: Schemas['Spot']): void;
  /** Called after a pass over the queue that posted at least one capture. */
  onBatchPosted(spotCount: number): void;
  /** Called when a capture starts to wait for Retry or Discard. */
  onFailed(): void;
}

/** Posts one account's captures, one at a time and oldest first, between `start` and `stop`. */
export class UploadQueue {
  /** Progress of the running compression or upload. */
  readonly progress = new ProgressStore();

  private readonly storage: CaptureStorage;
  private readonly cancellations: CancellationQueue;
  private isStarted = false;
  private isPassRunning = false;
  private isPassRequested = false;
  private postedCount = 0;
  private passTimer?: ReturnType<typeof setTimeout>;
  private latestAttempt?: { key: string; controller: AbortController };

  constructor(private readonly options: UploadQueueOptions) {
    const { store, device, userId } = options;
    this.storage = new CaptureStorage(store, device.files, userId);
    this.cancellations = new CancellationQueue(store, userId);
  }

  /** The API client must hold this account's token until `stop`. */
  start(): void {
    this.isStarted = true;
    this.cancellations.start();
    for (const { idempotencyKey, state } of this.storage.listUploads()) {
      if (state !== 'failed') {
        this.storage.updateUpload(idempotencyKey, { state: 'queued' });
      }
    }
    this.storage.removeOrphanFiles().catch(this.recordError);
    this.requestPass();
  }

  stop(): void {
    this.isStarted = false;
    this.cancellations.stop();
    clearTimeout(this.passTimer);
    this.latestAttempt?.controller.abort();
  }

  /** Resolves once the capture is on disk, and removes `temporaryUri`. A rejection leaves that file. */
  async enqueueCapture(temporaryUri: string, upload: NewUpload): Promise<void> {
    await this.storage.addUpload(temporaryUri, upload);
    this.options.device.files.remove(temporaryUri).catch(this.recordError);
    this.requestPass();
  }

  retryUpload(key: string): void {
    this.storage.updateUpload(key, {
      state: 'queued',
      attempts: 0,
      serverErrorCount: 0,
      errorCode: null,
    });
    this.requestPass();
  }

  /** Needs no network. Resolves to false if the capture has already left the queue as posted. */
  async discardUpload(key: string): Promise<boolean> {
    const upload = this.storage.findUpload(key);
    if (!upload) {
      return false;
    }
    this.cancellations.addKey(key);
    await this.removeUpload(upload);
    this.requestPass();
    return true;
  }

  /** For account deletion. Makes no request, and also works after `stop`. */
  async removeAccountCaptures(): Promise<void> {
    const { store, userId } = this.options;
    store.dispatch(removeAccountRecords(userId));
    await Promise.all(
      this.storage.listUploads().map(upload => this.removeUpload(upload)),
    );
  }

  /** Attempts the waiting captures now, or directly after the running pass. */
  requestPass(): void {
    this.cancellations.sendCancellations();
    this.isPassRequested = true;
    if (!this.isPassRunning) {
      this.runRequestedPasses().catch(this.recordError);
    }
  }

  private async runRequestedPasses(): Promise<void> {
    this.isPassRunning = true;
    try {
      while (this.isStarted && this.isPassRequested) {
        this.isPassRequested = false;
        clearTimeout(this.passTimer);
        this.postedCount = 0;
        await this.runPass();
        if (this.isStarted && this.postedCount > 0) {
          this.options.onBatchPosted(this.postedCount);
        }
      }
    } finally {
      this.isPassRunning = false;
    }
  }

  private async runPass(): Promise<void> {
    for (const { idempotencyKey, state } of this.storage.listUploads()) {
      if (this.isStarted && state !== 'failed') {
        const retryDelayMs = await this.attemptUpload(idempotencyKey);
        if (retryDelayMs !== null) {
          return this.schedulePass(retryDelayMs);
        }
      }
    }
    if (this.storage.listUploads().some(({ state }) => state !== 'failed')) {
      this.schedulePass(TRANSCODE_POLL_INTERVAL_MS);
    }
  }

  private schedulePass(delayMs: number): void {
    if (this.isStarted) {
      this.passTimer = setTimeout(() => this.requestPass(), delayMs);
    }
  }

  /** Resolves to the delay that this capture and all later ones must wait, or to null. */
  private async attemptUpload(key: string): Promise<number | null> {
    const controller = new AbortController();
    this.latestAttempt = { key, controller };
    this.progress.setFraction(0);
    try {
      const spot = await postUpload({
        key,
        storage: this.storage,
        device: this.options.device,
        signal: controller.signal,
        onProgress: this.progress.setFraction,
      });
      await this.recordSpot(key, spot);
      return null;
    } catch (error) {
      return controller.signal.aborted ? null : this.recordFailure(key, error);
    }
  }

  private async recordSpot(key: string, spot: Schemas['Spot']): Promise<void> {
    const upload = this.storage.findUpload(key);
    if (upload && spot.status === 'live') {
      this.postedCount++;
      this.options.onPosted(spot);
      await this.storage.removeUpload(upload).catch(this.recordError);
    } else {
      this.storage.updateUpload(key, {
        state: 'queued',
        spotId: spot.id,
        serverErrorCount: 0,
        errorCode: null,
      });
    }
  }

  private recordFailure(key: string, error: unknown): number | null {
    const upload = this.storage.findUpload(key);
    if (!upload) {
      return null;
    }
    const { changes, retryDelayMs } = classifyFailure(upload, error);
    this.storage.updateUpload(key, changes);
    if (retryDelayMs === null) {
      this.options.onFailed();
    }
    return retryDelayMs;
  }

  private removeUpload(upload: PendingUpload): Promise<void> {
    if (this.latestAttempt?.key === upload.idempotencyKey) {
      this.latestAttempt.controller.abort();
    }
    return this.storage.removeUpload(upload);
  }

  private readonly recordError = (error: Error): void =>
    this.options.device.crashReporting.recordError(error);
}
