import type { FileService } from '../device/files';
import type { AppStore } from '../store/store';
import {
  addUpload,
  removeUpload,
  selectAllUploads,
  updateUpload,
  type PendingUpload,
} from '../store/uploadQueue';

const FILE_EXTENSIONS = { photo: 'jpg', video: 'mp4' };

export type NewUpload = Pick<
  PendingUpload,
  | 'accuracyM'
  | 'caption'
  | 'capturedAt'
  | 'idempotencyKey'
  | 'lat'
  | 'lng'
  | 'mediaType'
>;

function buildFileName(
  { idempotencyKey, mediaType }: NewUpload,
  variant: 'compressed' | 'original',
): string {
  return `${idempotencyKey}.${variant}.${FILE_EXTENSIONS[mediaType]}`;
}

/**
 * One account's queue entries and their files. A file is written before the entry that names it
 * and removed after it, so a crash can leave an orphan file but never an entry without a file.
 */
export class CaptureStorage {
  /** The running `addUpload` calls, by idempotency key. */
  private readonly additions = new Map<string, Promise<void>>();

  constructor(
    private readonly store: AppStore,
    private readonly files: FileService,
    private readonly userId: string,
  ) {}

  /** Oldest first. */
  listUploads(): PendingUpload[] {
    return selectAllUploads(this.store.getState()).filter(
      ({ idempotencyKey, userId }) =>
        userId === this.userId && !this.additions.has(idempotencyKey),
    );
  }

  findUpload(key: string): PendingUpload | undefined {
    return this.listUploads().find(upload => upload.idempotencyKey === key);
  }

  /**
   * Resolves when the file and the entry are on disk. Otherwise it stores neither.
   * A repeated key, as from a double tap, stores nothing more.
   */
  async addUpload(sourceUri: string, newUpload: NewUpload): Promise<void> {
    const key = newUpload.idempotencyKey;
    if (!this.findUpload(key) && !this.additions.has(key)) {
      const addition = this.writeUpload(sourceUri, newUpload).finally(() =>
        this.additions.delete(key),
      );
      this.additions.set(key, addition);
    }
    await this.additions.get(key);
  }

  private async writeUpload(
    sourceUri: string,
    newUpload: NewUpload,
  ): Promise<void> {
    const upload: PendingUpload = {
      ...newUpload,
      userId: this.userId,
      fileName: buildFileName(newUpload, 'original'),
      isCompressed: false,
      mediaId: null,
      spotId: null,
      state: 'queued',
      attempts: 0,
      serverErrorCount: 0,
      stallCount: 0,
      errorCode: null,
    };
    try {
      await this.files.persist(sourceUri, upload.fileName);
      this.store.dispatch(addUpload(upload));
      await this.store.persist();
    } catch (error) {
      // The caller needs the cause, not a second failure of the same disk.
      await this.removeUpload(upload).catch(() => {});
      throw error;
    }
  }

  updateUpload(key: string, changes: Partial<PendingUpload>): void {
    this.store.dispatch(updateUpload({ key, changes }));
  }

  async saveCompressedFile(
    upload: PendingUpload,
    sourceUri: string,
  ): Promise<void> {
    const fileName = buildFileName(upload, 'compressed');
    await this.files.persist(sourceUri, fileName);
    if (!this.findUpload(upload.idempotencyKey)) {
      // The capture was discarded during the copy.
      return this.removeFile(fileName);
    }
    this.updateUpload(upload.idempotencyKey, { fileName, isCompressed: true });
    await this.store.persist();
    await this.removeFile(upload.fileName);
  }

  async removeUpload(upload: PendingUpload): Promise<void> {
    this.store.dispatch(removeUpload(upload.idempotencyKey));
    // On a full disk, the write can succeed only after the files are gone.
    await this.store.persist().catch(() => {});
    await this.removeFile(buildFileName(upload, 'original'));
    await this.removeFile(buildFileName(upload, 'compressed'));
    await this.store.persist();
  }

  /** Keeps the files of every account's entries. */
  async removeOrphanFiles(): Promise<void> {
    for (const fileName of await this.files.listFileNames()) {
      const keys = [
        ...this.additions.keys(),
        ...selectAllUploads(this.store.getState()).map(
          upload => upload.idempotencyKey,
        ),
      ];
      if (!keys.some(key => fileName.startsWith(`${key}.`))) {
        await this.removeFile(fileName);
      }
    }
  }

  private removeFile(fileName: string): Promise<void> {
    return this.files.remove(this.files.getUri(fileName));
  }
}
