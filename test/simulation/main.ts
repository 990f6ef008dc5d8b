// Run by `npm run simulate`. A long run is faster outside Jest's sandbox.
import { runSimulation, SCHEDULE_COUNT, SEED } from './run-simulation';

void runSimulation().then(() => {
  console.log(
    `${SCHEDULE_COUNT} schedules with seed ${SEED} passed in ${Math.round(process.uptime())} s`,
  );
});
