import { fireEvent, screen } from '@testing-library/react-native';

import { COLLECTOR } from '../accounts';
import {
  buildOffer,
  buildRouteBundle,
  type BundleOverrides,
  type VisitOverrides,
} from '../factories';
import { recordDraft, VISIT_ID } from '../field-work';
import { mountApp, renderApp } from '../render-app';
import { createTestApp, getSession } from '../test-app';
import { pressButton, selectTab } from '../user-actions';

const DETAIL_URL = `/visit/${VISIT_ID}`;

function buildBundles(visit: VisitOverrides, route?: BundleOverrides['route']) {
  return [buildRouteBundle(COLLECTOR, { route, visits: [{ id: VISIT_ID, ...visit }] })];
}

async function renderTab(tabName: string, visit: VisitOverrides): Promise<void> {
  await renderApp({ url: DETAIL_URL, bundles: buildBundles(visit) });
  await selectTab(tabName);
}

describe('the Info tab', () => {
  it.each<{ visit: VisitOverrides; text: string }>([
    { visit: { credit: { id: '0048213' } }, text: '0048213' },
    { visit: { credit: { productName: 'Hipotecario' } }, text: 'Hipotecario' },
    { visit: { credit: { originatedOn: '2024-03-14' } }, text: '14 mar 2024' },
    { visit: { credit: { originalAmountCents: 6_500_000 } }, text: '$65,000.00' },
    { visit: { credit: { clientName: 'Banco del Istmo' } }, text: 'Banco del Istmo' },
    { visit: { borrower: { phoneMasked: '•• •••• 4821' } }, text: '•• •••• 4821' },
    { visit: { borrower: { registeredLat: 19.39648 } }, text: 'A 40 m del domicilio' },
    { visit: { borrower: { registeredLat: null, registeredLng: null } }, text: 'Sin coordenadas' },
  ])('shows "$text"', async ({ visit, text }) => {
    await renderTab('Datos', visit);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('opens an earlier agreement', async () => {
    await renderTab('Datos', { procedures: [{ offer: buildOffer({ response: 'accepted' }) }] });

    await pressButton('Abrir');

    expect(await screen.findByRole('button', { name: 'Compartir PDF' })).toBeOnTheScreen();
  });
});

describe('the Account tab', () => {
  it.each([
    { credit: { balanceCents: 99_999_999_999 }, text: '$999,999,999.99' },
    { credit: { balanceAsOfDate: '2027-01-07' }, text: 'Saldo total al 7 ene 2027' },
    { credit: { pastDueCents: 600_000 }, text: '$6,000.00' },
    { credit: { daysPastDue: 1 }, text: '1 día' },
    { credit: { lastPaymentOn: '2026-08-06', lastPaymentCents: 150_000 }, text: '$1,500.00' },
  ])('shows "$text"', async ({ credit, text }) => {
    await renderTab('Cuenta', { credit });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('lists the statement newest first, with the sign of each line', async () => {
    await renderTab('Cuenta', {
      statementLines: [
        { date: '2026-08-06', paymentCents: 150_000 },
        { date: '2026-10-06', chargeCents: 35_000 },
      ],
    });

    const amounts = screen.getAllByText(/^[+−]\$/).flatMap((text) => text.children);

    expect(amounts).toEqual(['+$350.00', '−$1,500.00']);
  });
});

it.each([
  { tabName: 'Cuenta', title: 'Sin movimientos' },
  { tabName: 'Historial', title: 'Sin gestiones todavía' },
  { tabName: 'Garantías', title: 'Sin garantías' },
])('explains an empty $tabName tab', async ({ tabName, title }) => {
  await renderTab(tabName, {});

  expect(screen.getByText(title)).toBeOnTheScreen();
});

it('opens Geolocate for the selected guarantee', async () => {
  await renderTab('Garantías', {
    guarantees: [{ description: 'Casa' }, { description: 'Camioneta' }],
  });

  await pressButton('Ubicar garantía: Camioneta');
  await screen.findByRole('heading', { name: 'Ubicar garantía' });

  expect(await screen.findByText('Camioneta')).toBeOnTheScreen();
  expect(screen.queryByText('Casa')).not.toBeOnTheScreen();
});

describe.each([
  {
    reason: 'a closed route',
    status: 'pending',
    route: { closesAt: new Date().toISOString() },
    notice: /^Esta ruta ya cerró/,
  },
  {
    reason: 'a reassigned visit',
    status: 'reassigned',
    route: {},
    notice: /^Esta visita se reasignó/,
  },
] as const)('$reason', ({ status, route, notice }) => {
  it('replaces every action with a notice', async () => {
    await renderApp({
      url: DETAIL_URL,
      bundles: buildBundles({ status, guarantees: [{}] }, route),
    });

    await selectTab('Garantías');

    expect(screen.getByText(notice)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /Nueva gestión|Ofrecer|Ubicar/ })).toEqual([]);
  });

  it('lets the collector continue a draft', async () => {
    const app = await createTestApp({ bundles: buildBundles({ status }, route) });
    await recordDraft(getSession(app));

    await mountApp(app, DETAIL_URL);

    expect(await screen.findByRole('button', { name: 'Continuar borrador' })).toBeOnTheScreen();
  });
});

it('says when the visit is not on this phone', async () => {
  await renderApp({ url: '/visit/unknown' });

  expect(await screen.findByText(/no está en (tu|este) teléfono/)).toBeOnTheScreen();
});

it('records an absence in four taps from the route list', async () => {
  await renderApp();

  await pressButton(/Acreditado 1/);
  await pressButton('Nueva gestión');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Ausente' }));
  await pressButton(/^Guardar/);

  expect(await screen.findByText('Visitada')).toBeOnTheScreen();
});
