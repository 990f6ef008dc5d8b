import { colors } from '@/constants/colors';

import config from './app.config';

it('uses the colours of the app', () => {
  expect(config).toMatchObject({
    backgroundColor: colors.background,
    primaryColor: colors.primary,
  });
});
