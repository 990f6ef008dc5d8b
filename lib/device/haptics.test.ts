import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics');

it.each([
  ['success', NotificationFeedbackType.Success],
  ['warning', NotificationFeedbackType.Warning],
  ['error', NotificationFeedbackType.Error],
] as const)('plays the %s feedback', (kind, expected) => {
  jest.mocked(notificationAsync).mockResolvedValue();

  haptics.playFeedback(kind);

  expect(notificationAsync).toHaveBeenLastCalledWith(expected);
});
