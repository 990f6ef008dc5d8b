import type { AxiosRequestConfig } from 'axios';

import { sendWithProgressTimeout } from './progress-timeout';

beforeEach(() => {
  jest.useFakeTimers();
});

/** An upload that reports one entry of `loadedBySecond` each second and ends after `durationS`. */
function createUpload(durationS: number, loadedBySecond: number[]) {
  return ({ signal, onUploadProgress }: AxiosRequestConfig) =>
    new Promise((resolve, reject) => {
      loadedBySecond.forEach((loaded, second) => {
        setTimeout(
          () => onUploadProgress?.({ loaded, bytes: 0, lengthComputable: false }),
          second * 1000,
        );
      });
      setTimeout(() => resolve('finished'), durationS * 1000);
      signal?.addEventListener?.('abort', () => reject(new Error('aborted')));
    });
}

it.each([
  {
    reporting: 'every second',
    loadedBySecond: Array.from({ length: 48 }, (_, second) => second * 6250),
  },
  { reporting: 'all at once by the socket buffer', loadedBySecond: [300_000] },
])('finishes 300 KB at 50 kbit/s with progress reported $reporting', async ({ loadedBySecond }) => {
  const upload = sendWithProgressTimeout(createUpload(48, loadedBySecond));

  await jest.advanceTimersByTimeAsync(48_000);

  expect(await upload).toBe('finished');
});

it.each([
  { loadedBySecond: [], timeoutAtMs: 20_000 },
  { loadedBySecond: [0, 6250, 12_500], timeoutAtMs: 22_000 },
  { loadedBySecond: [300_000], timeoutAtMs: 68_000 },
])(
  'times out at $timeoutAtMs ms after the progress $loadedBySecond',
  async ({ loadedBySecond, timeoutAtMs }) => {
    const onError = jest.fn();
    sendWithProgressTimeout(createUpload(3600, loadedBySecond)).catch(onError);

    await jest.advanceTimersByTimeAsync(timeoutAtMs - 1);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
  },
);

it('aborts the upload when the caller aborts', async () => {
  const controller = new AbortController();
  const upload = sendWithProgressTimeout(createUpload(10, []), controller.signal);

  controller.abort();

  await expect(upload).rejects.toThrow('aborted');
});

it('passes on a signal that is already aborted', async () => {
  const isAborted = await sendWithProgressTimeout(
    async ({ signal }) => signal?.aborted,
    AbortSignal.abort(),
  );

  expect(isAborted).toBe(true);
});
