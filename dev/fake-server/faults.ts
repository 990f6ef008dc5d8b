import { HttpError, type FakeResponse } from './endpoint';
import { createErrorResponse } from './router';

export type Fault =
  // The connection drops before the server receives the request.
  | 'drop'
  // The connection drops after the server commits.
  | 'lose_response'
  | 'hang'
  | 'captive_portal'
  // An HTTP status.
  | number
  // The server commits at once and its response arrives late.
  | { delayMs: number };

/** What the client observes. */
export type Delivery = 'drop' | 'hang' | { response: FakeResponse; delayMs: number };

const CODE_BY_STATUS: Record<number, string> = {
  400: 'validation_failed',
  401: 'unauthorized',
  403: 'account_disabled',
};

export function applyFault(fault: Fault | null, handleRequest: () => FakeResponse): Delivery {
  if (fault === 'drop' || fault === 'hang') {
    return fault;
  }

  if (fault === 'lose_response') {
    handleRequest();
    return 'drop';
  }

  if (fault === 'captive_portal') {
    return {
      response: { status: 200, text: '<html><body>Wi-Fi gratis</body></html>' },
      delayMs: 0,
    };
  }

  if (typeof fault === 'number') {
    const error = new HttpError(fault, CODE_BY_STATUS[fault] ?? 'internal_error');

    return { response: createErrorResponse(error), delayMs: 0 };
  }

  return { response: handleRequest(), delayMs: fault?.delayMs ?? 0 };
}
