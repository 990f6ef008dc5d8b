import { Mutex } from 'async-mutex';

import { ApiRequestError, isAuthFailure } from '@/lib/api/api-error';
import {
  clearRetryDelays,
  getNextRetryAtMs,
  releaseUploadingItems,
  resetAttempts,
} from '@/lib/db/queue';
import { logError } from '@/lib/device/error-log';

import { checkConnection } from './connection';
import { downloadRoute, type DownloadResult } from './route-download';
import { pullRouteStatus } from './status-pull';
import type { SyncContext, SyncDependencies } from './sync-context';
import { createSyncStatusStore, type SyncStatusStore } from './sync-status';
import { watchTriggers } from './triggers';
import { drainQueue } from './upload-queue';

const POLL_INTERVAL_MS = 60_000;
const RECOVERY_INTERVAL_MS = 30_000;

export interface SyncEngine {
  status: SyncStatusStore;
  /** An engine is paused when it is created, and pauses itself when the server rejects the token. */
  resume(): void;
  pause(): void;
  /** Aborts the request in flight. The database can be closed once this resolves. */
  stop(): Promise<void>;
  /** Sends the due items and pulls the route's status. Never rejects. */
  sync(): Promise<void>;
  /** Restarts the attempts of one item, or of all items, and syncs. */
  retryItems(itemId?: string): Promise<void>;
  /** Rejects with the code `route_not_found` when the collector has no route for `date`. */
  downloadRoute(date: string): Promise<DownloadResult>;
}

export function createSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const { user, database, preferences } = dependencies;
  const abortController = new AbortController();
  const status = createSyncStatusStore(preferences, user.id);
  const context: SyncContext = { ...dependencies, status, signal: abortController.signal };

  const cycleMutex = new Mutex();
  // Stores downloads and status pulls in the order of their requests, without waiting for uploads.
  const routeMutex = new Mutex();
  let waitingCycle: Promise<void> | null = null;
  let hasReconnected = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function pause(): void {
    clearTimeout(timer);
    status.setState({ isPaused: true });
  }

  /** Any other failed request is routine in the field, and the next cycle repeats it. */
  function handleError(error: unknown): void {
    if (!(error instanceof ApiRequestError)) {
      logError(error);
    } else if (isAuthFailure(error)) {
      pause();
    }
  }

  /** Resolves to the delay before the next cycle. */
  async function runCycle(): Promise<number> {
    // Cycles never overlap, so an item that is uploading now was interrupted.
    await releaseUploadingItems(database);

    if (!(await checkConnection(context)) || status.getState().isPaused) {
      return RECOVERY_INTERVAL_MS;
    }

    if (hasReconnected) {
      hasReconnected = false;
      await clearRetryDelays(database);
    }

    await drainQueue(context);
    await routeMutex.runExclusive(() => pullRouteStatus(context)).catch(handleError);

    const nextRetryAtMs = (await getNextRetryAtMs(database)) ?? Infinity;

    return Math.max(0, Math.min(POLL_INTERVAL_MS, nextRetryAtMs - Date.now()));
  }

  function scheduleCycle(delayMs: number): void {
    if (!status.getState().isPaused) {
      timer = setTimeout(() => void sync(), delayMs);
    }
  }

  /** The calls that arrive during a cycle share one following cycle. */
  function sync(): Promise<void> {
    waitingCycle ??= cycleMutex.runExclusive(async () => {
      waitingCycle = null;
      clearTimeout(timer);

      if (context.signal.aborted) {
        return;
      }

      try {
        scheduleCycle(await runCycle());
      } catch (error) {
        handleError(error);
        scheduleCycle(RECOVERY_INTERVAL_MS);
      }
    });

    return waitingCycle;
  }

  const stopWatching = watchTriggers(context, (trigger) => {
    hasReconnected ||= trigger === 'reconnect';
    void sync();
  });

  // A paused cycle sends nothing, but it releases interrupted uploads and reads the connectivity.
  void sync();

  return {
    status,
    pause,
    sync,

    resume() {
      // A supervisor has no queue and no route of their own.
      if (user.role === 'collector' && !context.signal.aborted) {
        status.setState({ isPaused: false });
        void sync();
      }
    },

    async stop() {
      pause();
      stopWatching();
      abortController.abort();

      await cycleMutex.waitForUnlock();
      await routeMutex.waitForUnlock();
    },

    async retryItems(itemId) {
      await resetAttempts(database, itemId);
      await sync();
    },

    downloadRoute: (date) => routeMutex.runExclusive(() => downloadRoute(context, date)),
  };
}
