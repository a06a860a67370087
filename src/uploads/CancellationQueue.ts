import { cancelSpotCreation } from '../api/spotCreation';
import type { AppStore } from '../store/store';
import {
  addCancellation,
  removeCancellation,
  selectNextCancellation,
} from '../store/uploadQueue';

const RETRY_DELAY_MS = 30_000;

/**
 * Tells the server about one account's discarded captures, between `start` and `stop`.
 * The phone cannot know which of them have a spot, because a response may have been lost.
 */
export class CancellationQueue {
  private isStarted = false;
  private isSending = false;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly store: AppStore,
    private readonly userId: string,
  ) {}

  start(): void {
    this.isStarted = true;
  }

  stop(): void {
    this.isStarted = false;
    clearTimeout(this.retryTimer);
  }

  addKey(idempotencyKey: string): void {
    this.store.dispatch(
      addCancellation({ idempotencyKey, userId: this.userId }),
    );
  }

  /** Never rejects: a cancellation stays stored until the server confirms it. */
  async sendCancellations(): Promise<void> {
    if (this.isSending) {
      return;
    }
    this.isSending = true;
    clearTimeout(this.retryTimer);
    try {
      for (let key = this.findNextKey(); key; key = this.findNextKey()) {
        await cancelSpotCreation(key);
        this.store.dispatch(removeCancellation(key));
      }
    } catch {
      if (this.isStarted) {
        this.retryTimer = setTimeout(
          () => this.sendCancellations(),
          RETRY_DELAY_MS,
        );
      }
    } finally {
      this.isSending = false;
    }
  }

  /** Finds none after `stop`, when the API client may hold another account's token. */
  private findNextKey(): string | undefined {
    return this.isStarted
      ? selectNextCancellation(this.store.getState(), this.userId)
          ?.idempotencyKey
      : undefined;
  }
}
