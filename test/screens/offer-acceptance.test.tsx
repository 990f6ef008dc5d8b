import { fireEvent, screen } from '@testing-library/react-native';

import { buildProduct } from '../factories';
import {
  CAPACITY_LABEL,
  enterCapacity,
  renderOfferScreen,
  type OfferScreenOptions,
} from '../offer-actions';
import type { TestApp } from '../test-app';
import { pressButton, selectCalendarDay, updateDevice } from '../user-actions';
import { listStoredProcedures, selectRadio } from '../visit-actions';

// Half the size of the signature's coordinate space, and away from the corner of the window.
const PAD_LAYOUT = { x: 16, y: 400, width: 500, height: 250 };

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T12:00:00-06:00')));

async function renderAcceptedOffer(options?: OfferScreenOptions) {
  const app = await renderOfferScreen(options);
  await enterCapacity('1000');
  await selectRadio('Aceptó');
  await pressButton('Continuar al convenio');

  return app;
}

async function pickFirstPaymentDate(dayLabel: string) {
  await pressButton(/^Primer pago/);
  await selectCalendarDay(dayLabel);
}

async function openPad() {
  await pressButton('Firmar en pantalla');
  await fireEvent(await screen.findByLabelText('Espacio para firmar'), 'layout', {
    nativeEvent: { layout: PAD_LAYOUT },
  });
}

async function touchPad(eventName: string, x: number, y: number, identifier = 0) {
  const touch = {
    identifier,
    locationX: x,
    locationY: y,
    pageX: x + PAD_LAYOUT.x,
    pageY: y + PAD_LAYOUT.y,
  };

  await fireEvent(screen.getByLabelText('Espacio para firmar'), eventName, {
    nativeEvent: { ...touch, changedTouches: [touch] },
  });
}

async function signWithDot() {
  await openPad();
  await touchPad('responderGrant', 10, 20);
  await pressButton('Listo');
}

async function saveAgreement(app: TestApp, buttonName = 'Guardar convenio firmado') {
  await pressButton(buttonName);
  await screen.findByRole('button', { name: 'Compartir PDF' });

  return (await listStoredProcedures(app))?.[0]?.offer;
}

describe('the first payment date', () => {
  it('is a week ahead by default', async () => {
    const app = await renderAcceptedOffer();

    const offer = await saveAgreement(app, 'Guardar sin firma');

    expect(offer).toMatchObject({ response: 'accepted', firstPaymentDate: '2027-01-15' });
  });

  it('moves the schedule', async () => {
    await renderAcceptedOffer();

    await pickFirstPaymentDate('domingo 31 de enero');

    expect(screen.getByText('28 feb 2027')).toBeOnTheScreen();
  });

  it('cannot be in the past', async () => {
    await renderAcceptedOffer();

    await pickFirstPaymentDate('jueves 7 de enero');

    expect(screen.getByText('El primer pago debe ser entre hoy y el 7 feb.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Guardar sin firma' })).toBeDisabled();
  });

  it('is not requested when a full discount leaves nothing to pay', async () => {
    await renderAcceptedOffer({
      products: [buildProduct({ kind: 'settlement_discount', maxDiscountPct: 100 })],
    });

    expect(screen.getByText('sin nada que pagar')).toBeOnTheScreen();
    expect(screen.queryByText('Primer pago')).toBeNull();
  });
});

describe('the signature', () => {
  it('is stored in the coordinate space of the API', async () => {
    const app = await renderAcceptedOffer();

    await openPad();
    await touchPad('responderGrant', 10, 20);
    await touchPad('responderMove', 600, 100);
    await pressButton('Listo');

    expect((await saveAgreement(app))?.signature).toEqual([
      [
        { x: 20, y: 40 },
        { x: 1000, y: 200 },
      ],
    ]);
  });

  it('ignores a second finger', async () => {
    const app = await renderAcceptedOffer();

    await openPad();
    await touchPad('responderGrant', 10, 20, 0);
    await touchPad('responderMove', 300, 100, 1);
    await pressButton('Listo');

    expect((await saveAgreement(app))?.signature).toEqual([[{ x: 20, y: 40 }]]);
  });

  it('can be cleared', async () => {
    const app = await renderAcceptedOffer();
    await signWithDot();

    await pressButton('Corregir firma');
    await pressButton('Borrar');
    await pressButton('Listo');

    expect((await saveAgreement(app, 'Guardar sin firma'))?.signature).toBeNull();
  });

  it('is removed, after a confirmation, when the date changes', async () => {
    const app = await renderAcceptedOffer();
    await signWithDot();

    await pickFirstPaymentDate('domingo 31 de enero');
    await pressButton('Borrar firma y cambiar');

    const offer = await saveAgreement(app, 'Guardar sin firma');
    expect(offer).toMatchObject({ firstPaymentDate: '2027-01-31', signature: null });
  });

  it('is not discarded by Back without a confirmation', async () => {
    await renderAcceptedOffer();
    await signWithDot();

    await pressButton('Volver');

    expect(await screen.findByText('¿Borrar la firma?')).toBeOnTheScreen();
  });

  it('is kept for another attempt after a failed save', async () => {
    const app = await renderAcceptedOffer({
      deviceSettings: { isDiskFull: true, isOnline: false },
    });
    await signWithDot();
    await pressButton('Guardar convenio firmado');
    await screen.findByText(/el teléfono no tiene espacio/);

    await updateDevice(app, { isDiskFull: false });

    expect((await saveAgreement(app))?.signature).toHaveLength(1);
  });
});

it('keeps the capacity and the response on returning to the products', async () => {
  await renderAcceptedOffer();

  await pressButton('Volver');

  expect(screen.getByLabelText(CAPACITY_LABEL)).toHaveDisplayValue('1000');
  expect(screen.getByRole('radio', { name: 'Aceptó' })).toBeChecked();
});

it('returns from the saved agreement to Credit Detail', async () => {
  const app = await renderAcceptedOffer();
  await saveAgreement(app, 'Guardar sin firma');

  await pressButton('Volver');

  expect(await screen.findByRole('tab', { name: 'Historial' })).toBeOnTheScreen();
});
