import { screen } from '@testing-library/react-native';

import type { Procedure } from '@/lib/api/generated';

import { COLLECTOR } from '../accounts';
import { buildOffer, buildPhoto, buildRouteBundle, type VisitOverrides } from '../factories';
import { recordProcedure, VISIT_ID } from '../field-work';
import { mountApp, renderApp } from '../render-app';
import { createTestApp, getSession } from '../test-app';
import { selectTab, updateDevice } from '../user-actions';

const DETAIL_URL = `/visit/${VISIT_ID}`;

function buildBundles(visit: VisitOverrides = {}) {
  return [buildRouteBundle(COLLECTOR, { visits: [{ id: VISIT_ID, ...visit }] })];
}

async function renderHistory(visit: VisitOverrides): Promise<void> {
  await renderApp({ url: DETAIL_URL, bundles: buildBundles(visit) });
  await selectTab('Historial');
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T11:00:00-06:00')));

it('lists procedures newest first', async () => {
  await renderHistory({
    procedures: [
      { createdAt: '2026-11-30T16:12:00.000Z', collectorName: 'Diego Paredes' },
      { createdAt: '2027-01-07T23:05:00.000Z', collectorId: COLLECTOR.id },
    ],
  });

  const captions = screen.getAllByText(/\d\d:\d\d · /).flatMap((text) => text.children);

  expect(captions).toEqual(['Ayer, 17:05 · Tú', '30 nov 2026, 10:12 · Diego Paredes']);
});

it.each<{ procedure: Partial<Procedure>; text: string }>([
  { procedure: { notes: 'Nadie abrió.' }, text: 'Nadie abrió.' },
  { procedure: { contactPerson: 'Su hermana' }, text: 'Atendió: Su hermana' },
  { procedure: { reviewFlags: ['off_site'], distanceM: 520 }, text: 'Fuera de sitio · 520 m' },
  { procedure: { reviewFlags: ['no_gps'], distanceM: null }, text: 'Sin GPS' },
  {
    procedure: { offer: buildOffer({ termMonths: 6, paymentCents: 100_000 }) },
    text: '6 mensualidades de $1,000.00',
  },
])('shows "$text"', async ({ procedure, text }) => {
  await renderHistory({ procedures: [procedure] });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it.each([
  { response: 'accepted', linkCount: 1 },
  { response: 'considering', linkCount: 0 },
] as const)(
  'has $linkCount agreement link for the response $response',
  async ({ response, linkCount }) => {
    await renderHistory({ procedures: [{ offer: buildOffer({ response }) }] });

    expect(screen.queryAllByRole('button', { name: 'Ver convenio' })).toHaveLength(linkCount);
  },
);

it('shows no payment for a full discount', async () => {
  await renderHistory({ procedures: [{ offer: buildOffer({ termMonths: 1, paymentCents: 0 }) }] });

  expect(screen.queryByText('1 pago de $0.00')).not.toBeOnTheScreen();
});

it('has a button for each photo', async () => {
  await renderHistory({ procedures: [{ photos: [buildPhoto(), buildPhoto()] }] });

  expect(screen.getAllByRole('button', { name: /^Ver foto \d: Fachada$/ })).toHaveLength(2);
});

it('follows a procedure from local to synced', async () => {
  const app = await createTestApp({ bundles: buildBundles(), deviceSettings: { isOnline: false } });
  await recordProcedure(getSession(app));
  await mountApp(app, DETAIL_URL);
  await selectTab('Historial');
  await screen.findByText('Por enviar');

  await updateDevice(app, { isOnline: true });

  expect(await screen.findByText('Enviado')).toBeOnTheScreen();
});

describe('the follow-up of a promise of $2,000.00, on 8 January with a balance as of the 6th', () => {
  function buildPromiseVisit(promiseDate: string, paymentCents: number) {
    const promise = {
      outcome: 'promise',
      createdAt: '2027-01-02T18:00:00.000Z',
      promiseCents: 200_000,
      promiseDate,
    } as const;

    return {
      credit: { balanceAsOfDate: '2027-01-06' },
      statementLines: [{ date: '2027-01-04', paymentCents }],
      procedures: [promise, { ...promise, createdAt: '2026-12-20T18:00:00.000Z' }],
    };
  }

  it.each([
    { promiseDate: '2027-01-12', paidCents: 0, label: 'Promesa 12 ene' },
    { promiseDate: '2027-01-08', paidCents: 0, label: 'Promesa hoy' },
    { promiseDate: '2027-01-07', paidCents: 0, label: 'Promesa por confirmar' },
    { promiseDate: '2027-01-05', paidCents: 0, label: 'Promesa incumplida' },
    { promiseDate: '2027-01-05', paidCents: 50_000, label: 'Cumplió en parte' },
    { promiseDate: '2027-01-05', paidCents: 200_000, label: 'Promesa cumplida' },
  ])('is "$label" on the visit card', async ({ promiseDate, paidCents, label }) => {
    await renderApp({ bundles: buildBundles(buildPromiseVisit(promiseDate, paidCents)) });

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  it.each([
    {
      promiseDate: '2027-01-05',
      message: 'Pagó $500.00 de los $2,000.00 que prometió para el 5 ene.',
    },
    { promiseDate: '2027-01-08', message: 'Prometió pagar $2,000.00 hoy. Ya abonó $500.00.' },
  ])('is "$message" on the Info tab', async ({ promiseDate, message }) => {
    await renderApp({
      url: DETAIL_URL,
      bundles: buildBundles(buildPromiseVisit(promiseDate, 50_000)),
    });

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('marks only the latest of two promises in History', async () => {
    await renderHistory(buildPromiseVisit('2027-01-05', 0));

    expect(screen.getAllByText('$2,000.00 para el 5 ene')).toHaveLength(2);
    expect(screen.getAllByText('Promesa incumplida')).toHaveLength(1);
  });
});
