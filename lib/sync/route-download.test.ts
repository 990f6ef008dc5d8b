import { COLLECTOR } from '@/test/accounts';
import { buildRouteBundle } from '@/test/factories';
import { recordDraft, recordLocation, recordProcedure } from '@/test/field-work';
import { createTestPhone, readRoute, restartPhone, TODAY } from '@/test/test-phone';

it('is blocked by an unsynced procedure of the route', async () => {
  const phone = await createTestPhone();
  await recordProcedure(phone);

  expect(await phone.syncEngine.downloadRoute(TODAY)).toBe('blocked');
});

it('is not blocked by an unsynced procedure of another route', async () => {
  const tomorrowBundle = buildRouteBundle(COLLECTOR, { route: { date: '2027-01-09' } });
  const phone = await createTestPhone({ otherBundles: [tomorrowBundle] });
  await recordProcedure(phone);

  expect(await phone.syncEngine.downloadRoute('2027-01-09')).toBe('downloaded');
});

it('keeps a draft and an unsynced location', async () => {
  const phone = await createTestPhone();
  await recordDraft(phone);
  await recordLocation(phone);

  expect(await phone.syncEngine.downloadRoute(TODAY)).toBe('downloaded');

  expect((await readRoute(phone)).visits).toMatchObject([
    { hasDraft: true, borrower: { capturedLat: 19.39612 } },
  ]);
});

it('rejects for a date without a route', async () => {
  const { syncEngine } = await createTestPhone();

  await expect(syncEngine.downloadRoute('2027-01-09')).rejects.toMatchObject({
    code: 'route_not_found',
  });
});

it('leaves the route unchanged behind a captive portal', async () => {
  const phone = await createTestPhone();
  const expectedRoute = await readRoute(phone);
  phone.server.setFault('captive_portal');

  await expect(phone.syncEngine.downloadRoute(TODAY)).rejects.toMatchObject({
    kind: 'invalid_response',
  });

  expect(await readRoute(phone)).toEqual(expectedRoute);
});

it.each([3, 6, 9, 12])(
  'leaves the old route whole after a crash at statement %i',
  async (statementCount) => {
    const phone = await createTestPhone({
      visits: [{ guarantees: [{ lat: 19.4, lng: -99.1 }] }, {}],
    });
    const expectedRoute = await readRoute(phone);
    phone.server.data.visits.pop();
    phone.server.data.credits = phone.bundle.credits.map((credit) => ({
      ...credit,
      daysPastDue: 999,
    }));
    phone.connection.scheduleCrash(statementCount);

    void phone.syncEngine.downloadRoute(TODAY);
    await phone.connection.crashed;

    expect(await readRoute(await restartPhone(phone))).toEqual(expectedRoute);
  },
);

it('keeps a visit visited when its procedure is saved and synced while the download is in flight', async () => {
  const phone = await createTestPhone();
  phone.server.setFault(({ path }) => (path === '/routes' ? { delayMs: 5000 } : null));
  const download = phone.syncEngine.downloadRoute(TODAY);
  await jest.advanceTimersByTimeAsync(1000);

  await recordProcedure(phone);
  phone.server.setFault(({ path }) => (path === '/routes/status' ? 'drop' : null));
  void phone.syncEngine.sync();
  await jest.advanceTimersByTimeAsync(4000);

  expect(await download).toBe('downloaded');
  expect((await readRoute(phone)).visits).toMatchObject([{ status: 'visited' }]);
});
