import { act, screen } from '@testing-library/react-native';

import { CAPACITY_LABEL, enterCapacity, renderOfferScreen, selectProduct } from '../offer-actions';
import { renderApp } from '../render-app';
import { advanceTime, fillField, pressButton, updateDevice } from '../user-actions';
import { buildVisitBundle, listStoredProcedures, selectRadio, VISIT_URL } from '../visit-actions';

async function saveOffer(buttonName: string) {
  await pressButton(buttonName);
  await screen.findByText(/^Respuesta guardada/);
}

describe('saving', () => {
  it.each([
    ['Lo va a pensar', 'considering'],
    ['No aceptó', 'rejected'],
  ])('stores "%s" with the terms of the selected product', async (label, response) => {
    const app = await renderOfferScreen();

    await enterCapacity('5000');
    await selectProduct(/Liquidación con 40% de quita/);
    await selectRadio(label);
    await saveOffer('Guardar respuesta');

    expect(await listStoredProcedures(app)).toMatchObject([
      {
        outcome: 'contact',
        offer: { response, productId: 'QUITA-40', termMonths: 6, settlementCents: 2_901_000 },
      },
    ]);
  });

  it('stores no solution with the capacity and no product', async () => {
    const app = await renderOfferScreen();

    await enterCapacity('100');
    await saveOffer('Registrar sin solución');

    expect(await listStoredProcedures(app)).toMatchObject([
      { offer: { response: 'no_solution', monthlyCapacityCents: 10_000, productId: null } },
    ]);
  });

  it('attaches the GPS fix', async () => {
    const position = { lat: 19.3964, lng: -99.1535 };
    const app = await renderOfferScreen({ deviceSettings: { position } });

    await enterCapacity('100');
    await saveOffer('Registrar sin solución');

    expect(await listStoredProcedures(app)).toMatchObject([position]);
  });

  it('flags the procedure when location is denied', async () => {
    const app = await renderOfferScreen({ deviceSettings: { locationAccess: 'blocked' } });

    await enterCapacity('100');
    await saveOffer('Registrar sin solución');

    expect(await listStoredProcedures(app)).toMatchObject([{ reviewFlags: ['no_gps'] }]);
  });

  it('stores one offer after a double tap', async () => {
    const app = await renderOfferScreen({ deviceSettings: { hasGpsSignal: false } });
    await enterCapacity('100');
    const { onClick } = screen.getByRole('button', { name: 'Registrar sin solución' }).props;

    // Both taps arrive before the button can render as disabled.
    await act(() => {
      onClick({ nativeEvent: {} });
      onClick({ nativeEvent: {} });
    });
    await advanceTime(5000);

    expect(await listStoredProcedures(app)).toHaveLength(1);
  });

  it('keeps the input for another attempt after a failure', async () => {
    const app = await renderOfferScreen({ deviceSettings: { isDiskFull: true, isOnline: false } });
    await enterCapacity('1000');
    await selectRadio('No aceptó');
    await pressButton('Guardar respuesta');
    await screen.findByText(/el teléfono no tiene espacio/);

    await updateDevice(app, { isDiskFull: false });
    await saveOffer('Guardar respuesta');

    expect(await listStoredProcedures(app)).toMatchObject([
      { offer: { response: 'rejected', monthlyCapacityCents: 100_000 } },
    ]);
  });
});

describe('a changed capacity', () => {
  it('cannot be saved with the terms of the previous one', async () => {
    await renderOfferScreen();
    await enterCapacity('1000');

    await fillField(CAPACITY_LABEL, '1200');
    await selectRadio('No aceptó');

    expect(screen.getByRole('button', { name: 'Guardar respuesta' })).toBeDisabled();
  });

  it('cannot be saved as no solution before it is evaluated', async () => {
    await renderOfferScreen();
    await enterCapacity('100');

    await fillField(CAPACITY_LABEL, '1000');

    expect(screen.getByRole('button', { name: 'Registrar sin solución' })).toBeDisabled();
  });

  it('clears the response', async () => {
    await renderOfferScreen();
    await enterCapacity('1000');
    await selectRadio('No aceptó');

    await enterCapacity('600');

    expect(screen.getByRole('radio', { name: 'No aceptó' })).not.toBeChecked();
  });
});

describe('closing', () => {
  it('needs no confirmation before anything is typed', async () => {
    await renderOfferScreen();

    await pressButton('Cerrar');

    expect(await screen.findByRole('tab', { name: 'Historial' })).toBeOnTheScreen();
  });

  it('keeps the capacity when the confirmation is cancelled', async () => {
    await renderOfferScreen();
    await enterCapacity('1000');

    await pressButton('Cerrar');
    await pressButton('Cancelar');

    expect(screen.getByLabelText(CAPACITY_LABEL)).toHaveDisplayValue('1000');
  });

  it('stores nothing when the offer is discarded', async () => {
    const app = await renderOfferScreen();
    await enterCapacity('1000');

    await pressButton('Cerrar');
    await pressButton('Descartar oferta');
    await screen.findByRole('tab', { name: 'Historial' });

    expect(await listStoredProcedures(app)).toEqual([]);
  });
});

describe('a read-only visit', () => {
  it('cannot start an offer', async () => {
    await renderApp({
      url: `${VISIT_URL}/offer`,
      bundles: [buildVisitBundle({ status: 'reassigned' })],
    });

    expect(await screen.findByText('La visita se reasignó')).toBeOnTheScreen();
    expect(screen.queryByLabelText(CAPACITY_LABEL)).toBeNull();
  });

  it('saves an offer that was started before the route closed', async () => {
    jest.setSystemTime(new Date('2027-01-08T23:59:00-06:00'));
    const app = await renderOfferScreen();
    await enterCapacity('100');

    await advanceTime(60_000);
    await screen.findByText(/^La ruta ya cerró, pero/);
    await saveOffer('Registrar sin solución');

    expect(await listStoredProcedures(app)).toHaveLength(1);
  });
});
