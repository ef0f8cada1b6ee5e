import { countOutboxChanges } from './outbox-status';
import type { RecordStore } from './record-store';

const WRITE_DEBOUNCE_MS = 300;
const FIRST_RETRY_MS = 2000;
const POLL_INTERVAL_MS = 60_000;
const RATES_INTERVAL_MS = 60 * 60_000;

export interface SyncState {
  /** The last attempt failed. */
  isOffline: boolean;
  /** From 0 to 1 during a download of several pages, otherwise null. */
  downloadProgress: number | null;
}

/** Decides when to sync: after a write, on request, once a minute, and with backoff while changes wait. */
export class SyncScheduler {
  private state: SyncState = { isOffline: false, downloadProgress: null };
  private readonly listeners = new Set<() => void>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribeFromCommits: (() => void) | null = null;
  private isSyncing = false;
  private isRerunRequested = false;
  private retryDelayMs = FIRST_RETRY_MS;
  private ratesPulledAt = -Infinity;

  constructor(private readonly store: RecordStore) {}

  start(): void {
    this.unsubscribeFromCommits = this.store.database.subscribe((scope) => {
      if (scope === 'records') {
        this.scheduleSync(WRITE_DEBOUNCE_MS);
      }
    });
    this.requestSync();
  }

  stop(): void {
    this.unsubscribeFromCommits?.();
    this.unsubscribeFromCommits = null;
    clearTimeout(this.timer);
  }

  readonly requestSync = (): void => {
    this.scheduleSync(0);
  };

  readonly getState = (): SyncState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private scheduleSync(delayMs: number): void {
    if (this.isSyncing) {
      this.isRerunRequested = true;
    } else if (this.unsubscribeFromCommits) {
      clearTimeout(this.timer);
      this.timer = setTimeout(() => void this.runSync(), delayMs);
    }
  }

  private async runSync(): Promise<void> {
    this.isSyncing = true;
    this.isRerunRequested = false;
    const isComplete = await this.attemptSync();
    this.isSyncing = false;
    const nextDelayMs = isComplete ? POLL_INTERVAL_MS : this.retryDelayMs;
    this.retryDelayMs = isComplete
      ? FIRST_RETRY_MS
      : Math.min(this.retryDelayMs * 2, POLL_INTERVAL_MS);
    this.scheduleSync(this.isRerunRequested ? WRITE_DEBOUNCE_MS : nextDelayMs);
  }

  /** Returns whether the attempt succeeded and left nothing to send. */
  private async attemptSync(): Promise<boolean> {
    try {
      await this.store.pushChanges();
      await this.store.pullChanges((downloadProgress) =>
        this.setState({ isOffline: false, downloadProgress }),
      );
      if (Date.now() - this.ratesPulledAt >= RATES_INTERVAL_MS) {
        await this.store.pullRates();
        this.ratesPulledAt = Date.now();
      }
      this.setState({ isOffline: false, downloadProgress: null });
      const { pendingCount } = await countOutboxChanges(this.store.database.reader);
      return pendingCount === 0;
    } catch {
      // The outbox keeps every change, so the next attempt resumes from the same point.
      this.setState({ isOffline: true, downloadProgress: null });
      return false;
    }
  }

  private setState(state: SyncState): void {
    if (
      state.isOffline !== this.state.isOffline ||
      state.downloadProgress !== this.state.downloadProgress
    ) {
      this.state = state;
      this.listeners.forEach((listener) => listener());
    }
  }
}
