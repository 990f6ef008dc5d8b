import assert from 'node:assert';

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

/** Finds the item by its label, because its role is `tab` on Android and `button` on iOS. */
export async function selectTabBarItem(label: string): Promise<void> {
  await fireEvent.press(await screen.findByLabelText(label));
}

/** Selects a day of the open calendar by its spoken date. */
export async function selectCalendarDay(label: string | RegExp): Promise<void> {
  // The calendar renders no day until its empty container has been measured.
  const container = screen.container
    .queryAll((element) => element.props.onLayout && element.children.length === 0)
    .at(-1);
  assert(container);
  await fireEvent(container, 'layout', { nativeEvent: { layout: { width: 390, height: 426 } } });

  await fireEvent(await screen.findByLabelText(label), 'accessibilityAction');
}
