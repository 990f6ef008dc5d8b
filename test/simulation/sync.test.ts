import { runSimulation, SCHEDULE_COUNT } from './run-simulation';

const TIMEOUT_MS = 60_000 + SCHEDULE_COUNT * 10_000;

it(
  `delivers every saved item exactly once in ${SCHEDULE_COUNT} random schedules`,
  async () => {
    await expect(runSimulation()).resolves.toBeUndefined();
  },
  TIMEOUT_MS,
);
