import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_IMAGE } from '@/dev/fakes/camera';
import type { FakeDeviceSettings } from '@/dev/fakes/device';

import { SUPERVISOR } from '../accounts';
import { buildPhoto } from '../factories';
import { listQueue, recordDraft, recordProcedure } from '../field-work';
import { mountApp, renderApp, restartApp } from '../render-app';
import { createTestApp, getSession } from '../test-app';
import { advanceTime, pressButton, unlockApp, updateDevice } from '../user-actions';
import {
  buildVisitBundle,
  getStoredDraft,
  listStoredProcedures,
  renderProcedureForm,
  saveProcedureForm,
  selectRadio,
  VISIT_URL,
} from '../visit-actions';

async function renderPhotos(photoCount: number, deviceSettings: Partial<FakeDeviceSettings> = {}) {
  const app = await createTestApp({ bundles: [buildVisitBundle()], deviceSettings });
  await recordDraft(getSession(app), { photoCount });
  await mountApp(app, `${VISIT_URL}/photos`);
  await screen.findByText(`${photoCount} de 10`);

  return app;
}

const getCaptureButton = () => screen.getByRole('button', { name: 'Tomar foto' });

describe('capture', () => {
  it('saves a photo with its tag and position as part of the procedure', async () => {
    const app = await renderProcedureForm();
    await selectRadio('Ausente');

    await pressButton('Tomar fotos');
    await selectRadio('Entorno');
    await pressButton('Tomar foto');
    await screen.findByText('1 de 10');
    await pressButton('Volver');
    await saveProcedureForm();

    expect(await listStoredProcedures(app)).toMatchObject([
      { photos: [{ tag: 'surroundings', lat: 19.39612 }] },
    ]);
  });

  it('adds nothing when the user cancels the camera', async () => {
    const app = await renderPhotos(0, { isCaptureCancelled: true });

    await pressButton('Tomar foto');
    await advanceTime(100);

    expect(await getStoredDraft(app)).toMatchObject({ photos: [], pendingPhotoTag: null });
  });

  it('disables capture at the tenth photo', async () => {
    await renderPhotos(9);

    await pressButton('Tomar foto');

    expect(await screen.findByText(/Ya tienes 10 fotos/)).toBeOnTheScreen();
    expect(getCaptureButton()).toBeDisabled();
  });

  it('says why when the storage is full', async () => {
    const app = await renderPhotos(0);
    await updateDevice(app, { isDiskFull: true });

    await pressButton('Tomar foto');

    expect(await screen.findByText(/el teléfono no tiene espacio/)).toBeOnTheScreen();
  });

  it('deletes the row and the file of a photo after a confirmation', async () => {
    const app = await renderPhotos(2);

    await pressButton('Eliminar foto 1');
    await pressButton('Eliminar');

    expect(await screen.findByText('1 de 10')).toBeOnTheScreen();
    expect(await getSession(app).photoFiles.listFileNames()).toHaveLength(1);
  });

  it('recovers the photo and reopens its form after Android ends the app', async () => {
    const app = await renderPhotos(0);
    jest.spyOn(app.services.camera, 'captureImage').mockReturnValue(new Promise(jest.fn()));
    await selectRadio('Documento');
    await pressButton('Tomar foto');

    await updateDevice(app, { pendingImage: SAMPLE_IMAGE });
    await restartApp(app);
    await unlockApp();

    expect(await screen.findByRole('button', { name: 'Ver foto 1: Documento' })).toBeOnTheScreen();
  });
});

describe('camera permission', () => {
  it('disables capture after the user refuses the dialog', async () => {
    await renderPhotos(0, { cameraPermission: 'undetermined', cameraPromptResult: 'denied' });

    await pressButton('Tomar foto');

    expect(await screen.findByText(/no tiene permiso para usar la cámara/)).toBeOnTheScreen();
    expect(getCaptureButton()).toBeDisabled();
  });

  it('asks again while the system allows it', async () => {
    await renderPhotos(0, { cameraPermission: 'denied', cameraPromptResult: 'granted' });

    await pressButton('Permitir la cámara');

    expect(await screen.findByText('1 de 10')).toBeOnTheScreen();
  });

  it('links to the settings', async () => {
    const { device } = await renderPhotos(0, { cameraPermission: 'blocked' });

    await pressButton('Abrir ajustes');

    expect(device.getState().settingsOpenCount).toBe(1);
  });

  it('enables capture on return from the settings', async () => {
    const app = await renderPhotos(0, { cameraPermission: 'blocked' });
    await pressButton('Abrir ajustes');

    await updateDevice(app, { lifecycleState: 'background', cameraPermission: 'granted' });
    await updateDevice(app, { lifecycleState: 'active' });

    await waitFor(() => expect(getCaptureButton()).toBeEnabled());
  });
});

describe('viewer', () => {
  const photo = buildPhoto({ tag: 'facade' });
  const buildBundles = () => [buildVisitBundle({ procedures: [{ photos: [photo] }] })];

  it('deletes a local photo of a saved procedure', async () => {
    const app = await createTestApp({
      bundles: [buildVisitBundle()],
      deviceSettings: { isOnline: false },
    });
    await recordProcedure(getSession(app), { photoCount: 1 });
    await mountApp(app, VISIT_URL);
    await fireEvent.press(await screen.findByRole('tab', { name: 'Historial' }));

    await pressButton('Ver foto 1: Fachada');
    await pressButton('Eliminar foto');
    await pressButton('Eliminar');
    await screen.findByRole('tab', { name: 'Historial' });

    expect(await listQueue(getSession(app))).toMatchObject([{ kind: 'procedure' }]);
  });

  it('offers no deletion of a synced photo', async () => {
    await renderApp({ url: `/photo/${photo.id}`, bundles: buildBundles() });

    await screen.findByRole('heading', { name: 'Fachada' });

    expect(screen.queryByRole('button', { name: 'Eliminar foto' })).not.toBeOnTheScreen();
  });

  it('loads a photo of no downloaded route with the token and without the disk cache', async () => {
    await renderApp({
      user: SUPERVISOR,
      url: `/photo/${photo.id}?tag=facade&takenAt=${photo.takenAt}`,
    });

    const image = await screen.findByLabelText('Foto de fachada');

    expect(image.props).toMatchObject({
      cachePolicy: 'memory',
      source: [
        {
          uri: `https://api.test/photos/${photo.id}?size=original`,
          headers: { Authorization: expect.stringMatching(/^Bearer ./) },
        },
      ],
    });
  });

  it('shows a placeholder offline, until the connection returns', async () => {
    const app = await renderApp({
      url: `/photo/${photo.id}`,
      bundles: buildBundles(),
      deviceSettings: { isOnline: false },
    });

    await fireEvent(await screen.findByLabelText('Foto de fachada'), 'error', {
      nativeEvent: { error: 'offline' },
    });
    expect(screen.getByText('Sin conexión')).toBeOnTheScreen();
    await updateDevice(app, { isOnline: true });

    expect(await screen.findByLabelText('Foto de fachada')).toBeOnTheScreen();
  });

  it('says so when the link names no photo', async () => {
    await renderApp({ url: '/photo/unknown' });

    expect(await screen.findByText('Foto no disponible')).toBeOnTheScreen();
  });
});
