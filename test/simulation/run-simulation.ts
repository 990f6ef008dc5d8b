import fc from 'fast-check';

import { disposePhone, restartPhone, signInAgain } from '../test-phone';
import { assertFinalState, assertNoVisitReverted } from './invariants';
import { runStep } from './run-step';
import { createSimulation, type Simulation } from './simulation';
import { schedules, type Step } from './steps';

export const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULE_COUNT ?? 50);
export const SEED = Number(process.env.SIMULATION_SEED ?? 20270108);

// Long enough for every request in flight to end.
const SETTLING_TIME_MS = 60_000;

/** Ends every fault. The collector signs in and retries the failed items once. */
async function restoreService(simulation: Simulation): Promise<void> {
  const { phone } = simulation;

  simulation.nextFaults = [];
  phone.connection.scheduleCrash(Infinity);
  phone.device.setState({ isOnline: true, reportedIsOnline: null });
  signInAgain(phone);
  await simulation.clock.tickAsync(SETTLING_TIME_MS);

  await phone.syncEngine.retryItems();
}

async function runSteps(simulation: Simulation, steps: Step[]): Promise<void> {
  for (const step of steps) {
    const { connection } = simulation.phone;
    const runningStep = runStep(simulation, step);

    // A crash leaves a save unfinished for good, but it does not stop time.
    await (step.name === 'advanceTime'
      ? runningStep
      : Promise.race([runningStep, connection.crashed]));
    await simulation.clock.tickAsync(1);

    if (connection.hasCrashed()) {
      simulation.phone = await restartPhone(simulation.phone);
    }

    // Late responses arrive while time advances. The read must not be what triggers a crash.
    if (step.name === 'advanceTime' && !simulation.phone.connection.isCrashScheduled()) {
      await assertNoVisitReverted(simulation);
    }
  }
}

async function runSchedule(steps: Step[]): Promise<void> {
  const simulation = await createSimulation();

  try {
    await runSteps(simulation, steps);
    await restoreService(simulation);
    await assertFinalState(simulation);
  } finally {
    await disposePhone(simulation.phone);
    simulation.clock.uninstall();
  }
}

/** Runs random schedules on the real sync engine and SQLite. Rejects with a minimal failing one. */
export function runSimulation(): Promise<void> {
  return fc.assert(fc.asyncProperty(schedules, runSchedule), {
    numRuns: SCHEDULE_COUNT,
    seed: SEED,
  });
}
