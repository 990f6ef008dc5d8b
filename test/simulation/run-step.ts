import { ApiRequestError } from '@/lib/api/api-error';
import { getDraft } from '@/lib/db/drafts';

import { COLLECTOR, SECOND_COLLECTOR } from '../accounts';
import { buildOffer } from '../factories';
import { recordDraft, recordLocation, recordProcedure } from '../field-work';
import { createSupervisorApi, readRoute, signInAgain, TODAY, type TestPhone } from '../test-phone';
import type { Simulation } from './simulation';
import type { Step } from './steps';

function ignoreRequestError(error: unknown): void {
  if (!(error instanceof ApiRequestError)) {
    throw error;
  }
}

async function selectVisitId(phone: TestPhone, visitIndex: number): Promise<string> {
  const { visits } = await readRoute(phone);
  const visit = visits[visitIndex % visits.length];

  if (!visit) {
    throw new Error('The stored route has no visit');
  }

  return visit.id;
}

async function saveProcedure(
  simulation: Simulation,
  { visitIndex, outcome, photoCount }: Step & { name: 'saveProcedure' },
): Promise<void> {
  const { phone } = simulation;
  const visitId = await selectVisitId(phone, visitIndex);
  // A crash can leave a draft, which the collector then completes.
  const id =
    (await getDraft(phone.database, visitId))?.id ??
    (await recordDraft(phone, { visitId, photoCount }));
  const photos = (await getDraft(phone.database, visitId))?.photos ?? [];
  const offers = outcome === 'contact' ? [buildOffer()] : [];

  await recordProcedure(phone, { id, visitId, outcome, offer: offers[0] });

  simulation.savedIds.push(id, ...[...photos, ...offers].map((item) => item.id));
  simulation.workedVisitIds.add(visitId);
  void phone.syncEngine.sync();
}

async function saveLocation({ phone, savedIds }: Simulation, visitIndex: number): Promise<void> {
  savedIds.push(await recordLocation(phone, { visitId: await selectVisitId(phone, visitIndex) }));
  void phone.syncEngine.sync();
}

/** Moves a pending visit of either collector to the other. */
function reassignVisit(phone: TestPhone, visitIndex: number): void {
  const visit = phone.server.data.visits.filter(({ status }) => status === 'pending')[visitIndex];

  if (visit) {
    const target = visit.routeId === phone.bundle.route.id ? SECOND_COLLECTOR : COLLECTOR;
    createSupervisorApi(phone)
      .reassignVisit(visit.id, { collectorId: target.id })
      .catch(ignoreRequestError);
  }
}

/** Requests are left in flight, so that they overlap the following steps. */
export async function runStep(simulation: Simulation, step: Step): Promise<void> {
  const { phone } = simulation;

  switch (step.name) {
    case 'saveProcedure':
      return saveProcedure(simulation, step);
    case 'saveLocation':
      return saveLocation(simulation, step.visitIndex);
    case 'setNextFaults':
      simulation.nextFaults = [...step.faults];
      return;
    case 'advanceTime':
      await simulation.clock.tickAsync(step.durationMs);
      return;
    case 'setConnectivity':
      return phone.device.setState({
        isOnline: step.isOnline,
        reportedIsOnline: step.reportedIsOnline,
      });
    case 'crash':
      return phone.connection.scheduleCrash(step.remainingStatementCount);
    case 'reassignVisit':
      return reassignVisit(phone, step.visitIndex);
    case 'expireToken':
      return phone.server.expireTokens();
    case 'signIn':
      return signInAgain(phone);
    case 'download':
      phone.syncEngine.downloadRoute(TODAY).catch(ignoreRequestError);
      return;
    case 'retryAll':
      void phone.syncEngine.retryItems();
  }
}
