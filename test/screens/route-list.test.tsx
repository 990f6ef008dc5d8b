import { screen } from '@testing-library/react-native';

import * as visitAddress from '@/components/route/visit-address';

import { COLLECTOR } from '../accounts';
import { buildRouteBundle, type VisitOverrides } from '../factories';
import { recordDraft, recordProcedure, VISIT_ID } from '../field-work';
import { mountApp, renderApp } from '../render-app';
import { createTestApp, getSession } from '../test-app';
import { fillField, pressButton, selectTab, updateDevice } from '../user-actions';

const VISITS: VisitOverrides[] = [
  {
    id: VISIT_ID,
    borrower: { fullName: 'Lucía Herrera' },
    credit: { daysPastDue: 124, balanceCents: 4_835_000 },
  },
  { borrower: { fullName: 'Ramón Ibáñez' } },
  { borrower: { fullName: 'Elena Soto' }, status: 'visited' },
  { borrower: { fullName: 'Jorge Medina' }, status: 'not_located' },
  { borrower: { fullName: 'Irma Paz' }, status: 'reassigned' },
];

function buildBundles(visits = VISITS) {
  return [buildRouteBundle(COLLECTOR, { visits })];
}

function listVisibleNames() {
  return VISITS.map(({ borrower }) => borrower?.fullName ?? '').filter((name) =>
    screen.queryByText(name),
  );
}

describe('a visit card', () => {
  it.each(['Zempoala 214, Narvarte · a 40 m', '124 días de atraso', '$48,350.00', 'Pendiente'])(
    'shows "%s"',
    async (text) => {
      await renderApp({ bundles: buildBundles(VISITS.slice(0, 1)) });

      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );

  it('shows no distance without location access', async () => {
    await renderApp({ deviceSettings: { locationAccess: 'denied' } });

    expect(await screen.findByText('Zempoala 214, Narvarte')).toBeOnTheScreen();
  });

  it('shows the outcome of a finished visit', async () => {
    const app = await createTestApp({ bundles: buildBundles() });
    await recordProcedure(getSession(app), { outcome: 'absent' });
    await mountApp(app);

    await selectTab(/Visitadas/);

    expect(screen.getByRole('button', { name: /Lucía Herrera/ })).toHaveTextContent(/Ausente/);
  });

  it('marks a draft', async () => {
    const app = await createTestApp({ bundles: buildBundles() });
    await recordDraft(getSession(app));

    await mountApp(app);

    expect(await screen.findByRole('button', { name: /Lucía Herrera/ })).toHaveTextContent(
      /Borrador/,
    );
  });
});

describe('the summary', () => {
  it('counts a not-located visit as made and leaves out a reassigned one', async () => {
    await renderApp({ bundles: buildBundles() });

    expect(await screen.findByText('2 de 4 visitas')).toBeOnTheScreen();
  });

  it('shows the amount promised today', async () => {
    const promise = {
      visitId: VISIT_ID,
      outcome: 'promise',
      promiseCents: 250_000,
      promiseDate: '2026-06-20',
    } as const;

    await renderApp({ bundles: buildBundles([{ id: VISIT_ID, procedures: [promise] }]) });

    expect(await screen.findByText('$2,500.00')).toBeOnTheScreen();
  });
});

describe('the filters', () => {
  it.each([
    { filter: 'Pendientes 2', names: ['Lucía Herrera', 'Ramón Ibáñez'] },
    { filter: 'Visitadas 2', names: ['Elena Soto', 'Jorge Medina'] },
    {
      filter: 'Todas 5',
      names: ['Lucía Herrera', 'Ramón Ibáñez', 'Elena Soto', 'Jorge Medina', 'Irma Paz'],
    },
  ])('list the visits of "$filter"', async ({ filter, names }) => {
    await renderApp({ bundles: buildBundles() });

    await selectTab(filter);

    expect(listVisibleNames()).toEqual(names);
  });

  it.each<{ filter: string; visits: VisitOverrides[]; title: string }>([
    {
      filter: 'Pendientes 0',
      visits: [{ status: 'visited' }],
      title: 'No quedan visitas pendientes',
    },
    { filter: 'Visitadas 0', visits: [{ status: 'pending' }], title: 'Aún no hay visitas hechas' },
    { filter: 'Pendientes 0', visits: [], title: 'Esta ruta no tiene visitas' },
  ])('explain an empty list with "$title"', async ({ filter, visits, title }) => {
    await renderApp({ bundles: buildBundles(visits) });

    await selectTab(filter);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });
});

describe('the search', () => {
  it('ignores accents and case', async () => {
    await renderApp({ bundles: buildBundles() });

    await fillField('Buscar', 'IBANEZ');

    expect(listVisibleNames()).toEqual(['Ramón Ibáñez']);
  });

  it('says when nothing matches', async () => {
    await renderApp({ bundles: buildBundles() });

    await fillField('Buscar', 'Quintero');

    expect(screen.getByText('Sin resultados')).toBeOnTheScreen();
  });

  it('leads to a match that the filter hides', async () => {
    await renderApp({ bundles: buildBundles() });
    await fillField('Buscar', 'elena');

    await pressButton('Buscar en todas');

    expect(listVisibleNames()).toEqual(['Elena Soto']);
  });
});

describe('rendering', () => {
  /** A card formats its address once in each render. */
  function recordRenderedNames() {
    const spy = jest.spyOn(visitAddress, 'formatVisitAddress').mockClear();

    return () => spy.mock.calls.map(([visit]) => visit.borrower.fullName);
  }

  it('mounts only the first cards of 600 visits', async () => {
    await renderApp({ bundles: buildBundles(Array.from({ length: 600 }, () => ({}))) });

    expect((await screen.findAllByText(/^Acreditado \d+$/)).length).toBeLessThan(30);
  });

  it('renders only the card that a keystroke brings back', async () => {
    await renderApp({ bundles: buildBundles() });
    await screen.findAllByText(/a 40 m/);
    const listRenderedNames = recordRenderedNames();

    await fillField('Buscar', 'lucia');
    await fillField('Buscar', '');

    expect(listRenderedNames()).toEqual(['Ramón Ibáñez']);
  });

  it('renders no card while a procedure and its photos sync', async () => {
    const app = await createTestApp({
      bundles: buildBundles(),
      deviceSettings: { isOnline: false },
    });
    await recordProcedure(getSession(app), { photoCount: 2 });
    await mountApp(app);
    await screen.findByText(/a 40 m/);
    const listRenderedNames = recordRenderedNames();

    await updateDevice(app, { isOnline: true });
    await screen.findByText('Al día');

    expect(listRenderedNames()).toEqual([]);
  });

  it('renders no card when the GPS position drifts by 5 m', async () => {
    const app = await renderApp();
    await screen.findByText(/a 40 m/);
    const listRenderedNames = recordRenderedNames();

    await updateDevice(app, { position: { lat: 19.396165, lng: -99.15348 } });

    expect(listRenderedNames()).toEqual([]);
  });
});
