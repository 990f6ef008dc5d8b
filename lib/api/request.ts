import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';

import { ApiRequestError, convertRequestError, isAuthFailure } from './api-error';

export const REQUEST_TIMEOUT_MS = 20_000;

export interface ApiClientOptions {
  baseUrl: string;
  adapter?: AxiosAdapter;
  getToken: () => string | null;
  onUnauthorized?: () => void;
  onAccountDisabled?: () => void;
}

export function createAuthHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

export function createRequestSender(options: ApiClientOptions) {
  const http = axios.create({
    baseURL: options.baseUrl,
    adapter: options.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendPublicRequest<Body>(
    config: AxiosRequestConfig,
    schema: ZodType<Body>,
  ): Promise<Body> {
    const response = await http.request<unknown>(config).catch((error: unknown) => {
      throw convertRequestError(error);
    });
    const result = schema.safeParse(response.data);

    if (!result.success) {
      throw new ApiRequestError(
        'invalid_response',
        `Response of ${config.url} does not match its schema`,
      );
    }

    return result.data;
  }

  async function sendRequest<Body>(
    config: AxiosRequestConfig,
    schema: ZodType<Body>,
  ): Promise<Body> {
    const token = options.getToken();
    const headers = { ...config.headers, ...createAuthHeaders(token) };

    try {
      return await sendPublicRequest({ ...config, headers }, schema);
    } catch (error) {
      if (!(error instanceof ApiRequestError && isAuthFailure(error))) {
        throw error;
      }

      // A sign-in during the request makes the rejection of the old token obsolete.
      if (options.getToken() !== token && options.getToken() !== null) {
        return sendRequest(config, schema);
      }

      const onAuthFailure =
        error.kind === 'unauthorized' ? options.onUnauthorized : options.onAccountDisabled;
      onAuthFailure?.();
      throw error;
    }
  }

  return {
    sendPublicRequest,
    sendRequest,
    getUri: (config: AxiosRequestConfig) => http.getUri(config),
  };
}
