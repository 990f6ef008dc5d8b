import { screen } from '@testing-library/react-native';

import { saveDraft } from '@/lib/db/drafts';
import { EMPTY_PROCEDURE_FORM } from '@/lib/domain/procedure-form';

import { COLLECTOR } from '../accounts';
import { buildRouteBundle } from '../factories';
import { recordDraft, VISIT_ID } from '../field-work';
import { mountApp } from '../render-app';
import { createTestApp, getSession, type TestApp } from '../test-app';
import { FORM_URL, listStoredProcedures, saveProcedureForm } from '../visit-actions';

// At both instants, Mexico City has another date than the collector.
describe.each([
  {
    timeZone: 'America/Tijuana',
    now: '2027-01-08T23:30:00-08:00',
    today: '2027-01-08',
    windowEdges: ['2027-01-09', '2027-02-07'],
  },
  {
    timeZone: 'America/Cancun',
    now: '2027-01-09T00:30:00-05:00',
    today: '2027-01-09',
    windowEdges: ['2027-01-10', '2027-02-08'],
  },
])('at $now in $timeZone', ({ timeZone, now, today, windowEdges }) => {
  let app: TestApp;

  beforeEach(async () => {
    jest.setSystemTime(Date.parse(now));
    const user = { ...COLLECTOR, timeZone };
    const bundle = buildRouteBundle(user, { route: { date: today }, visits: [{ id: VISIT_ID }] });

    app = await createTestApp({ user, bundles: [bundle] });
  });

  it(`shows the route of ${today}`, async () => {
    await mountApp(app, '/route');

    expect(await screen.findByRole('button', { name: /Acreditado 1/ })).toBeOnTheScreen();
  });

  it.each(windowEdges)('saves a promise for %s', async (promiseDate) => {
    await saveDraft(getSession(app).database, {
      id: await recordDraft(getSession(app)),
      visitId: VISIT_ID,
      form: { ...EMPTY_PROCEDURE_FORM, outcome: 'promise', promiseAmount: '500', promiseDate },
    });
    await mountApp(app, FORM_URL);

    await saveProcedureForm();

    expect(await listStoredProcedures(app)).toMatchObject([{ localDate: today, promiseDate }]);
  });
});
