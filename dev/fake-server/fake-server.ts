import { createAxiosAdapter } from './axios-adapter';
import { createFakeData, type FakeSeed } from './data';
import { getRow, type FakeRequest } from './endpoint';
import { applyFault, type Delivery, type Fault } from './faults';
import { handleRequest } from './router';

export type FakeServer = ReturnType<typeof createFakeServer>;

type FaultSelector = (request: FakeRequest) => Fault | null;

/** An in-memory implementation of the API. */
export function createFakeServer(seed: FakeSeed) {
  const data = createFakeData(seed);
  const requests: FakeRequest[] = [];
  let selectFault: FaultSelector = () => null;

  function receiveRequest(request: FakeRequest): Delivery {
    requests.push(request);

    return applyFault(selectFault(request), () => handleRequest(data, request));
  }

  return {
    data,
    /** Every request so far, including those that met a fault. */
    requests,
    receiveRequest,
    adapter: createAxiosAdapter(receiveRequest),

    /** Sets the fault of all later requests. A function selects one for each request. */
    setFault(fault: Fault | FaultSelector | null): void {
      selectFault = typeof fault === 'function' ? fault : () => fault;
    },

    expireTokens(): void {
      data.userIdByToken.clear();
    },

    disableUser(userId: string): void {
      getRow(
        data.accounts.map(({ user }) => user),
        userId,
        'user',
      ).active = false;
    },
  };
}
