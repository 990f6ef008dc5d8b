import { expect, test } from './support/fixtures';

test('opens the route tab after a collector signs in', async ({ app, page, team }) => {
  await app.signIn(team.collector);

  await expect(page.getByRole('tab', { name: 'Ruta', selected: true })).toBeVisible();
});
