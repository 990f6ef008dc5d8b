import { ApiRequestError, type ApiFailure } from '@/lib/api/api-error';
import { PhotoRuleError } from '@/lib/db/photos';
import { isStorageFullError } from '@/lib/db/storage-error';

import { apiErrors } from './es/api-errors';
import type { Translator } from './translator';

function isKnownCode(code: string): code is keyof typeof apiErrors.codes {
  return Object.keys(apiErrors.codes).includes(code);
}

export function getFailureMessage({ kind, code, message }: ApiFailure, t: Translator['t']): string {
  if (code !== null && isKnownCode(code)) {
    return t(`apiErrors.codes.${code}`);
  }

  return kind === 'rejected' && code !== null ? message : t(`apiErrors.kinds.${kind}`);
}

/** Describes the error of a request or of a local save to the user. */
export function getErrorMessage(error: unknown, t: Translator['t']): string {
  if (error instanceof ApiRequestError) {
    return getFailureMessage(error, t);
  }

  if (error instanceof PhotoRuleError) {
    return t(`apiErrors.codes.${error.code}`);
  }

  return t(isStorageFullError(error) ? 'common.saveError.storageFull' : 'common.saveError.unknown');
}
