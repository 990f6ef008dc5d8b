import { AxiosError, isAxiosError, type AxiosResponse } from 'axios';

import { zApiError } from './generated/zod.gen';

export interface ApiFailure {
  kind:
    | 'unreachable'
    | 'timeout'
    // A response that did not come from the API, such as the page of a captive portal.
    | 'invalid_response'
    | 'server_unavailable'
    | 'unauthorized'
    | 'account_disabled'
    // The server refused this request, so repeating it gives the same result.
    | 'rejected';
  /** The `code` of the server's error body, if there is one. */
  code: string | null;
  message: string;
}

/** The only error that an `ApiClient` method rejects with. */
export class ApiRequestError extends Error implements ApiFailure {
  override name = 'ApiRequestError';

  constructor(
    readonly kind: ApiFailure['kind'],
    message: string,
    readonly code: string | null = null,
  ) {
    super(message);
  }
}

export function isAuthFailure({ kind }: ApiFailure): boolean {
  return kind === 'unauthorized' || kind === 'account_disabled';
}

function getFailureKind(status: number, code: string | undefined): ApiFailure['kind'] {
  // A 401 ends the session and can erase the password verifier, so only the API's own counts.
  if (status === 401) {
    return code === undefined ? 'invalid_response' : 'unauthorized';
  }

  if (status === 403 && code === 'account_disabled') {
    return 'account_disabled';
  }

  if (status >= 500 || status === 408 || status === 429) {
    return 'server_unavailable';
  }

  return status >= 400 ? 'rejected' : 'invalid_response';
}

function createResponseError({ status, data }: AxiosResponse<unknown>): ApiRequestError {
  const body = zApiError.safeParse(data).data;

  return new ApiRequestError(
    getFailureKind(status, body?.code),
    body?.message ?? `HTTP status ${status}`,
    body?.code,
  );
}

/** The result does not keep `error` as its cause, because an axios error contains the token. */
export function convertRequestError(error: unknown): ApiRequestError {
  if (error instanceof ApiRequestError) {
    return error;
  }

  if (isAxiosError(error) && error.response) {
    return createResponseError(error.response);
  }

  const isTimeout = isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;

  return new ApiRequestError(isTimeout ? 'timeout' : 'unreachable', String(error));
}
