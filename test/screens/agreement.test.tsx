import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import type { Offer } from '@/lib/api/generated';
import { storeRouteBundle } from '@/lib/db/routes';

import { SUPERVISOR } from '../accounts';
import { buildOffer } from '../factories';
import { mountApp, renderApp } from '../render-app';
import { createTestApp, getSession } from '../test-app';
import { pressButton, selectTab } from '../user-actions';
import { buildVisitBundle, VISIT_URL } from '../visit-actions';

jest.mock('@/lib/device/error-log');

const PROCEDURE_ID = randomUUID();

function buildOfferBundle(offer?: Partial<Offer>) {
  return buildVisitBundle({
    credit: { id: '0048213', balanceCents: 4_000_000 },
    procedures: [
      {
        id: PROCEDURE_ID,
        localDate: '2026-07-01',
        collectorName: 'Diego Paredes',
        offer: buildOffer(offer),
      },
    ],
  });
}

function renderAgreement(offer?: Partial<Offer>) {
  return renderApp({
    url: `/agreement/${PROCEDURE_ID}`,
    bundles: [buildOfferBundle(offer)],
    deviceSettings: { isOnline: false },
  });
}

it('shows the balance that the borrower saw, not the current one', async () => {
  await renderAgreement({ balanceCents: 4_835_000 });

  expect(await screen.findByText('$48,350.00')).toBeOnTheScreen();
});

it('shows the signature', async () => {
  await renderAgreement({ signature: [[{ x: 10, y: 20 }]] });

  expect(await screen.findByRole('img', { name: 'Firma del acreditado' })).toBeOnTheScreen();
});

it('says when there is no signature', async () => {
  await renderAgreement({ signature: null });

  expect(await screen.findByText(/^Se guardó sin firma/)).toBeOnTheScreen();
});

it('shows the rest of a long schedule on request', async () => {
  await renderAgreement({ termMonths: 12, paymentCents: 50_000, firstPaymentDate: '2026-07-15' });

  await pressButton('Ver los 12 pagos');

  expect(screen.getByText('15 jun 2027')).toBeOnTheScreen();
});

it('shares a PDF named after the credit and the date', async () => {
  const { device } = await renderAgreement();

  await pressButton('Compartir PDF');

  await waitFor(() =>
    expect(device.getState().sharedPdfs).toMatchObject([
      { fileName: 'convenio-0048213-2026-07-01.pdf' },
    ]),
  );
});

it('prints the document', async () => {
  const { device } = await renderAgreement();

  await pressButton('Imprimir');

  await waitFor(() => expect(device.getState().printedHtml[0]).toContain('Convenio de pago'));
});

it('reports a PDF that cannot be created', async () => {
  const { services } = await renderAgreement();
  jest.spyOn(services.documents, 'sharePdf').mockRejectedValue(new Error('Rendering failed'));

  await pressButton('Compartir PDF');

  expect(await screen.findByText(/^No se pudo preparar el documento/)).toBeOnTheScreen();
});

it('has no agreement for an offer that was not accepted', async () => {
  await renderAgreement({ response: 'rejected' });

  expect(await screen.findByText('Convenio no disponible')).toBeOnTheScreen();
});

it('names the collector in the PDF that a supervisor shares from History', async () => {
  const app = await createTestApp({ user: SUPERVISOR });
  await storeRouteBundle(getSession(app).database, buildOfferBundle());
  await mountApp(app, VISIT_URL);

  await selectTab('Historial');
  await pressButton('Ver convenio');
  await pressButton('Compartir PDF');

  await waitFor(() => expect(app.device.getState().sharedPdfs[0]?.html).toContain('Diego Paredes'));
});
