import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';

import { ApiRequestError } from './api-error';
import { REQUEST_TIMEOUT_MS } from './request';

// 50 kbit/s.
const SLOW_LINK_BYTES_PER_MS = 6.25;

/**
 * Sends an upload that times out after `REQUEST_TIMEOUT_MS` without progress.
 *
 * A phone reports bytes as sent when they enter the socket's buffer, which can hold a whole photo.
 * Reported bytes therefore count as progress for as long as a slow link needs to transmit them.
 */
export async function sendWithProgressTimeout<Body>(
  sendUpload: (config: AxiosRequestConfig) => Promise<Body>,
  signal?: AbortSignal,
): Promise<Body> {
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  const startedAtMs = performance.now();
  let timer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);

  function extendTimeout({ loaded }: AxiosProgressEvent): void {
    const elapsedMs = performance.now() - startedAtMs;
    const bufferedMs = Math.max(0, loaded / SLOW_LINK_BYTES_PER_MS - elapsedMs);

    clearTimeout(timer);
    timer = setTimeout(abortUpload, bufferedMs + REQUEST_TIMEOUT_MS);
  }

  signal?.addEventListener('abort', abortUpload);

  if (signal?.aborted) {
    abortUpload();
  }

  try {
    return await sendUpload({
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: extendTimeout,
    });
  } catch (error) {
    if (controller.signal.aborted && !signal?.aborted) {
      throw new ApiRequestError('timeout', `Upload made no progress for ${REQUEST_TIMEOUT_MS} ms`);
    }

    throw error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortUpload);
  }
}
