import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { recordDraft } from '../field-work';
import { mountApp, renderApp, restartApp } from '../render-app';
import { createTestApp, getSession } from '../test-app';
import { advanceTime, fillField, pressButton, unlockApp, updateDevice } from '../user-actions';
import {
  buildVisitBundle,
  FORM_URL,
  getStoredDraft,
  listStoredProcedures,
  renderProcedureForm,
  saveProcedureForm,
  selectRadio,
} from '../visit-actions';

const NOTES = 'Regresa el lunes.';

/** Leaves the write of `NOTES` waiting for the debounce. */
async function renderEditedForm() {
  const app = await renderProcedureForm();
  await selectRadio('Contacto');
  await fillField('Observaciones', NOTES);

  return app;
}

describe('storing', () => {
  it('stores the first edit at once and delays the next', async () => {
    const app = await renderEditedForm();

    expect(await getStoredDraft(app)).toMatchObject({ form: { outcome: 'contact', notes: '' } });
  });

  it('stores the notes after a pause in typing', async () => {
    const app = await renderEditedForm();

    await advanceTime(500);

    expect(await getStoredDraft(app)).toMatchObject({ form: { notes: NOTES } });
  });

  it('stores the notes when the app goes to the background', async () => {
    const app = await renderEditedForm();

    await updateDevice(app, { lifecycleState: 'background' });

    expect(await getStoredDraft(app)).toMatchObject({ form: { notes: NOTES } });
  });

  it('stores the notes before Photos opens', async () => {
    const app = await renderEditedForm();

    await pressButton('Tomar fotos');

    expect(await getStoredDraft(app)).toMatchObject({ form: { notes: NOTES } });
  });

  it('leaves no draft when a delayed write follows the save', async () => {
    const app = await renderEditedForm();

    await saveProcedureForm();
    await advanceTime(3000);

    expect(await getStoredDraft(app)).toBeNull();
  });

  it('restores the draft with a notice after a restart', async () => {
    const app = await renderEditedForm();
    await advanceTime(500);

    await restartApp(app, FORM_URL);
    await unlockApp();

    expect(await screen.findByText(/Recuperamos tu borrador/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Contacto' })).toBeChecked();
    expect(screen.getByLabelText('Observaciones')).toHaveDisplayValue(NOTES);
  });

  it('keeps the form beneath the app lock', async () => {
    const app = await renderEditedForm();

    await updateDevice(app, { lifecycleState: 'background' });
    await advanceTime(6 * 60_000);
    await updateDevice(app, { lifecycleState: 'active' });
    await unlockApp();

    expect(await screen.findByLabelText('Observaciones')).toHaveDisplayValue(NOTES);
  });
});

describe('leaving', () => {
  it('closes an untouched form without a question', async () => {
    await renderProcedureForm();

    await pressButton('Cerrar');

    expect(await screen.findByRole('button', { name: 'Nueva gestión' })).toBeOnTheScreen();
  });

  it('asks before a system back action removes an edited form', async () => {
    await renderEditedForm();

    await act(() => router.back());
    await pressButton('Seguir editando');

    expect(screen.getByLabelText('Observaciones')).toHaveDisplayValue(NOTES);
  });

  it('deletes a discarded draft, and no delayed write restores it', async () => {
    const app = await renderEditedForm();

    await pressButton('Cerrar');
    await pressButton('Descartar gestión');
    await advanceTime(3000);

    expect(await screen.findByRole('button', { name: 'Nueva gestión' })).toBeOnTheScreen();
    expect(await getStoredDraft(app)).toBeNull();
  });

  it('reopens a kept draft from Credit Detail', async () => {
    await renderEditedForm();

    await pressButton('Cerrar');
    await pressButton('Conservar borrador');
    await pressButton('Continuar borrador');

    expect(await screen.findByLabelText('Observaciones')).toHaveDisplayValue(NOTES);
  });

  it('deletes a draft without content and asks no question', async () => {
    const app = await renderProcedureForm();
    await fillField('Observaciones', 'R');
    await fillField('Observaciones', '');

    await pressButton('Cerrar');
    await screen.findByRole('button', { name: 'Nueva gestión' });

    expect(await getStoredDraft(app)).toBeNull();
  });
});

describe.each([
  {
    title: 'La ruta ya cerró',
    buildBundle: () =>
      buildVisitBundle({}, { closesAt: new Date(Date.now() - 1000).toISOString() }),
  },
  { title: 'La visita se reasignó', buildBundle: () => buildVisitBundle({ status: 'reassigned' }) },
])('a read-only visit: $title', ({ title, buildBundle }) => {
  it('refuses a new form', async () => {
    await renderApp({ url: FORM_URL, bundles: [buildBundle()] });

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Guardar gestión' })).not.toBeOnTheScreen();
  });

  it('saves a draft that was already started', async () => {
    const app = await createTestApp({ bundles: [buildBundle()] });
    await recordDraft(getSession(app), { photoCount: 1 });
    await mountApp(app, FORM_URL);

    await selectRadio('Ausente');
    await saveProcedureForm();

    expect(await listStoredProcedures(app)).toMatchObject([{ outcome: 'absent' }]);
  });
});

it('says so when the visit is not on this phone', async () => {
  await renderApp({ url: FORM_URL });

  expect(await screen.findByText('Visita no disponible')).toBeOnTheScreen();
});
