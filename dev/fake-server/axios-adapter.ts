import axios, {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { FakeRequest } from './endpoint';
import type { Delivery } from './faults';
import { parseRequest } from './parse-request';

/** Resolves after `delayMs`, unless the request times out or is aborted first. */
function waitForResponse(config: InternalAxiosRequestConfig, delayMs: number): Promise<void> {
  const timeoutMs = config.timeout || Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let cancelRequest: (() => void) | undefined;

  const response = new Promise<void>((resolve, reject) => {
    cancelRequest = () => reject(new CanceledError());
    config.signal?.addEventListener?.('abort', cancelRequest);

    if (delayMs < timeoutMs) {
      timer = setTimeout(resolve, delayMs);
    } else if (timeoutMs < Infinity) {
      timer = setTimeout(() => reject(new AxiosError('Timeout', AxiosError.ETIMEDOUT)), timeoutMs);
    }
  });

  return response.finally(() => {
    clearTimeout(timer);
    config.signal?.removeEventListener?.('abort', cancelRequest);
  });
}

export function createAxiosAdapter(
  receiveRequest: (request: FakeRequest) => Delivery,
): AxiosAdapter {
  return async (config) => {
    const delivery = receiveRequest(
      parseRequest({
        method: config.method ?? 'GET',
        url: axios.getUri(config),
        authorization: config.headers.get('Authorization'),
        body: config.data,
      }),
    );

    if (delivery === 'hang') {
      await waitForResponse(config, Infinity);
    }

    if (delivery === 'drop' || delivery === 'hang') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }

    if (delivery.delayMs > 0) {
      await waitForResponse(config, delivery.delayMs);
    }

    const { status, text } = delivery.response;
    const response = { status, statusText: '', headers: {}, data: text, config };

    if (status >= 400) {
      throw new AxiosError(
        `HTTP status ${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }

    return response;
  };
}
