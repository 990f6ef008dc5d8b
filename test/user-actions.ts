import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeDeviceSettings } from '@/dev/fakes/device';

import { PASSWORD } from './accounts';
import type { TestApp } from './test-app';

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitSignIn(email: string, password = PASSWORD): Promise<void> {
  await fillField('Correo', email);
  await fillField('Contraseña', password);
  await pressButton('Entrar');
}

export async function unlockApp(password = PASSWORD): Promise<void> {
  await fillField('Contraseña', password);
  await pressButton('Desbloquear');
}

export async function updateDevice(
  { device }: TestApp,
  settings: Partial<FakeDeviceSettings>,
): Promise<void> {
  await act(() => device.setState(settings));
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function selectTab(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}
