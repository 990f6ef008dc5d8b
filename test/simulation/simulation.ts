import FakeTimers, { type Clock } from '@sinonjs/fake-timers';

import type { Fault } from '@/dev/fake-server/faults';

import { SECOND_COLLECTOR } from '../accounts';
import { buildRouteBundle } from '../factories';
import { createPhone, NOW_MS, TODAY, type TestPhone } from '../test-phone';
import { VISIT_COUNT } from './steps';

export interface Simulation {
  phone: TestPhone;
  clock: Clock;
  /** Each request takes one fault from the start of this list. */
  nextFaults: (Fault | null)[];
  /** The procedures, offers, photos and locations whose save was confirmed to the user. */
  savedIds: string[];
  workedVisitIds: Set<string>;
  /** The photo requests that arrived ahead of their procedure. */
  prematurePaths: string[];
}

export async function createSimulation(): Promise<Simulation> {
  const clock = FakeTimers.install({ now: NOW_MS, toFake: ['Date', 'setTimeout', 'clearTimeout'] });
  const visits = Array.from({ length: VISIT_COUNT }, () => ({}));
  const otherBundles = [buildRouteBundle(SECOND_COLLECTOR, { route: { date: TODAY }, visits })];
  const phone = await createPhone({ visits, otherBundles });
  const simulation: Simulation = {
    phone,
    clock,
    nextFaults: [],
    savedIds: [],
    workedVisitIds: new Set(),
    prematurePaths: [],
  };

  phone.server.setFault(({ path }) => {
    if (
      path.endsWith('/photos') &&
      !phone.server.data.procedures.some(({ id }) => path.includes(id))
    ) {
      simulation.prematurePaths.push(path);
    }

    return simulation.nextFaults.shift() ?? null;
  });

  return simulation;
}
