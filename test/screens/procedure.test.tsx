import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { saveDraft } from '@/lib/db/drafts';
import { EMPTY_PROCEDURE_FORM } from '@/lib/domain/procedure-form';

import { buildCompany } from '../factories';
import { recordDraft, VISIT_ID } from '../field-work';
import { mountApp, renderApp } from '../render-app';
import { createTestApp, getSession } from '../test-app';
import { advanceTime, fillField, pressButton, updateDevice } from '../user-actions';
import {
  buildVisitBundle,
  FORM_URL,
  listStoredProcedures,
  renderProcedureForm,
  saveProcedureForm,
  selectRadio,
} from '../visit-actions';

describe('saving', () => {
  it('records an absence in four taps from the route list', async () => {
    const app = await renderApp({ url: '/route', bundles: [buildVisitBundle()] });

    await pressButton(/Acreditado 1/);
    await pressButton('Nueva gestión');
    await selectRadio('Ausente');
    await saveProcedureForm();

    expect(await listStoredProcedures(app)).toMatchObject([
      { outcome: 'absent', lat: 19.39612, lng: -99.15348, accuracyM: 8, reviewFlags: [] },
    ]);
  });

  it('returns to Credit Detail, also when a link opened the form', async () => {
    await renderApp({ url: FORM_URL, bundles: [buildVisitBundle()] });

    await selectRadio('Ausente');
    await saveProcedureForm();

    expect(await screen.findByRole('tab', { name: 'Historial' })).toBeOnTheScreen();
  });

  it('saves the text typed just before Save', async () => {
    const app = await renderProcedureForm();

    await selectRadio('Contacto');
    await fillField('Atendió', 'Su hermana');
    await fillField('Observaciones', 'Regresa el lunes.');
    await saveProcedureForm();

    expect(await listStoredProcedures(app)).toMatchObject([
      { contactPerson: 'Su hermana', notes: 'Regresa el lunes.' },
    ]);
  });

  it('stores one procedure after a double tap on Save', async () => {
    const app = await renderProcedureForm({ deviceSettings: { hasGpsSignal: false } });
    await selectRadio('Ausente');
    const { onClick } = screen.getByRole('button', { name: 'Guardar gestión' }).props;

    // Both taps arrive before the button can render as disabled.
    await act(() => {
      onClick({ nativeEvent: {} });
      onClick({ nativeEvent: {} });
    });
    await advanceTime(5000);

    expect(await listStoredProcedures(app)).toHaveLength(1);
    expect(app.server.data.procedures).toHaveLength(1);
  });

  it('keeps the content and says why when the storage is full', async () => {
    const app = await renderProcedureForm({ deviceSettings: { isDiskFull: true } });

    await selectRadio('Contacto');
    await fillField('Observaciones', 'Regresa el lunes.');
    await pressButton('Guardar gestión');

    expect(await screen.findAllByText(/el teléfono no tiene espacio/)).not.toHaveLength(0);
    expect(screen.getByLabelText('Observaciones')).toHaveDisplayValue('Regresa el lunes.');
    expect(await listStoredProcedures(app)).toEqual([]);
  });

  it('saves on a second attempt after storage is freed', async () => {
    const app = await renderProcedureForm();
    await selectRadio('Ausente');
    await updateDevice(app, { isDiskFull: true });
    await pressButton('Guardar gestión');
    await screen.findByText(/el teléfono no tiene espacio/);

    await updateDevice(app, { isDiskFull: false });
    await saveProcedureForm();

    expect(await listStoredProcedures(app)).toHaveLength(1);
  });
});

describe('validation', () => {
  async function renderPromise(promiseAmount: string, promiseDate: string | null) {
    jest.setSystemTime(new Date('2027-01-08T12:00:00-06:00'));
    const app = await createTestApp({
      bundles: [buildVisitBundle({ credit: { balanceCents: 1_000_000 } })],
    });
    await saveDraft(getSession(app).database, {
      id: await recordDraft(getSession(app)),
      visitId: VISIT_ID,
      form: { ...EMPTY_PROCEDURE_FORM, outcome: 'promise', promiseDate },
    });
    await mountApp(app, FORM_URL);
    await fillField('Monto prometido', promiseAmount);

    return app;
  }

  it('asks for an outcome', async () => {
    await renderProcedureForm();

    await pressButton('Guardar gestión');

    expect(screen.getByText('Elige el resultado de la visita.')).toBeOnTheScreen();
  });

  it.each([
    ['12000', '2027-01-15', 'El monto excede el saldo de $10,000.00.'],
    ['', '2027-01-15', 'Escribe el monto.'],
    ['0', '2027-01-15', 'El monto debe ser mayor que cero.'],
    ['1.500', '2027-01-15', 'Usa el punto solo para los centavos, como en 1,500.50.'],
    ['500', null, 'Elige la fecha de pago.'],
    ['500', '2027-01-08', 'La fecha debe estar entre el 9 ene y el 7 feb.'],
  ])('rejects a promise of "%s" for %s with "%s"', async (amount, date, message) => {
    const app = await renderPromise(amount, date);

    await pressButton('Guardar gestión');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await listStoredProcedures(app)).toEqual([]);
  });

  it('saves a promise typed with a decimal comma', async () => {
    const app = await renderPromise('1500,50', '2027-02-07');

    await saveProcedureForm();

    expect(await listStoredProcedures(app)).toMatchObject([
      { promiseCents: 150_050, promiseDate: '2027-02-07' },
    ]);
  });

  it('formats the amount when its field loses focus', async () => {
    await renderPromise('1500,5', null);

    await fireEvent(screen.getByLabelText('Monto prometido'), 'blur');

    expect(screen.getByLabelText('Monto prometido')).toHaveDisplayValue('$1,500.50');
  });

  it.each(['Negativa de pago', 'Domicilio incorrecto'])(
    'requires notes for "%s"',
    async (outcome) => {
      await renderProcedureForm();

      await selectRadio(outcome);
      await pressButton('Guardar gestión');

      expect(screen.getByText('Describe qué pasó, con al menos 10 caracteres.')).toBeOnTheScreen();
    },
  );

  it('removes an error as soon as its field is valid', async () => {
    await renderPromise('12000', '2027-01-15');
    await pressButton('Guardar gestión');

    await fillField('Monto prometido', '1200');

    expect(screen.queryByText(/excede el saldo/)).not.toBeOnTheScreen();
  });

  it('scrolls to the invalid field', async () => {
    await renderProcedureForm();
    await selectRadio('Negativa de pago');
    await fireEvent(screen.getByText('0/1000'), 'layout', { nativeEvent: { layout: { y: 424 } } });

    await pressButton('Guardar gestión');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 400 });
  });
});

describe('review flags', () => {
  it.each([
    {
      options: { deviceSettings: { position: { lat: 19.40098, lng: -99.15348 } } },
      warning: /Estás a 500\sm del domicilio/,
      reviewFlags: ['off_site'],
    },
    {
      options: { deviceSettings: { accuracyM: 68 } },
      warning: /La señal es débil/,
      reviewFlags: [],
    },
    {
      options: { deviceSettings: { isLocationMocked: true } },
      warning: /ubicación simulada/,
      reviewFlags: ['mock_location'],
    },
    {
      options: { deviceSettings: { locationAccess: 'denied' as const } },
      warning: /no tiene permiso para usar tu ubicación/,
      reviewFlags: ['no_gps'],
    },
    {
      options: { company: buildCompany({ contactHours: { start: '08:00', end: '21:00' } }) },
      warning: /fuera del horario de contacto, de 08:00 a 21:00/,
      reviewFlags: ['outside_contact_hours'],
    },
  ])(
    'warns with $warning and saves with $reviewFlags',
    async ({ options, warning, reviewFlags }) => {
      jest.setSystemTime(new Date('2027-01-08T21:30:00-06:00'));
      const app = await renderProcedureForm(options);

      expect(await screen.findByText(warning)).toBeOnTheScreen();
      await selectRadio('Ausente');
      await saveProcedureForm();

      expect(await listStoredProcedures(app)).toMatchObject([{ reviewFlags }]);
    },
  );

  it.each([
    { condition: 'no fix arrives', deviceSettings: { hasGpsSignal: false } },
    { condition: 'the only fix is 5 min old', deviceSettings: { fixAgeMs: 300_000 } },
  ])('saves with no GPS after 3 s when $condition', async ({ deviceSettings }) => {
    const app = await renderProcedureForm({ deviceSettings });
    await selectRadio('Ausente');

    await pressButton('Guardar gestión');
    await advanceTime(3000);

    expect(await listStoredProcedures(app)).toMatchObject([{ lat: null, reviewFlags: ['no_gps'] }]);
  });

  it('attaches a fix that arrives while Save waits', async () => {
    const app = await renderProcedureForm({ deviceSettings: { hasGpsSignal: false } });
    await selectRadio('Ausente');
    await pressButton('Guardar gestión');

    await advanceTime(2000);
    await updateDevice(app, { hasGpsSignal: true });
    await screen.findByText('Gestión guardada');

    expect(await listStoredProcedures(app)).toMatchObject([{ lat: 19.39612, reviewFlags: [] }]);
  });
});
