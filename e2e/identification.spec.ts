import { DEMO_COMPANY } from '@/dev/demo/company';

import { expect, test } from './support/fixtures';

test("shows the server's company details after an offline cold start", async ({
  app,
  page,
  team,
}) => {
  await app.signIn(team.collector);
  await app.setDevice({ isOnline: false });
  await page.reload();
  await app.submitPassword(team.collector.password);

  await page.getByRole('tab', { name: 'Perfil' }).click();
  await page.getByRole('button', { name: 'Mostrar identificación' }).click();

  await expect(page.getByText(DEMO_COMPANY.name)).toBeVisible();
  await expect(page.getByText(DEMO_COMPANY.phone)).toBeVisible();
  await expect(page.getByText(DEMO_COMPANY.complaintsContact)).toBeVisible();
});
