import fc from 'fast-check';

import type { Fault } from '@/dev/fake-server/faults';

export const VISIT_COUNT = 3;

const visitIndex = fc.nat({ max: 2 * VISIT_COUNT - 1 });

const fault = fc.constantFrom<Fault | null>(
  null,
  'drop',
  'lose_response',
  'hang',
  'captive_portal',
  429,
  500,
  { delayMs: 5000 },
  { delayMs: 25_000 },
);

function defineStep<Name extends string, Fields extends object>(
  name: Name,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) {
  return fc.record(fields).map((values) => ({ name, ...values }));
}

const step = fc.oneof(
  {
    weight: 4,
    arbitrary: defineStep('saveProcedure', {
      visitIndex,
      outcome: fc.constantFrom('contact', 'absent', 'wrong_address'),
      photoCount: fc.nat({ max: 2 }),
    }),
  },
  defineStep('saveLocation', { visitIndex }),
  {
    weight: 3,
    arbitrary: defineStep('setNextFaults', {
      faults: fc.array(fault, { minLength: 1, maxLength: 20 }),
    }),
  },
  {
    weight: 3,
    arbitrary: defineStep('advanceTime', {
      durationMs: fc.constantFrom(3000, 21_000, 150_000, 800_000),
    }),
  },
  defineStep('setConnectivity', {
    isOnline: fc.boolean(),
    reportedIsOnline: fc.constantFrom(null, true, false),
  }),
  defineStep('crash', { remainingStatementCount: fc.nat({ max: 30 }) }),
  defineStep('reassignVisit', { visitIndex }),
  defineStep('expireToken', {}),
  defineStep('signIn', {}),
  defineStep('download', {}),
  defineStep('retryAll', {}),
);

export const schedules = fc.array(step, { minLength: 1, maxLength: 25, size: 'max' });

export type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;
