import { offsetPoint } from '@/dev/demo/addresses';
import { DEFAULT_SETTINGS } from '@/dev/fakes/device';

import { buildCredit } from './support/factories';
import { expect, test } from './support/fixtures';
import { assignRoute } from './support/routes';

const ORIGIN = DEFAULT_SETTINGS.position;
const SORTED_CARDS = [/^1Beto/, /^2Celia/, /^3Ana/, /^4Teresa/];

test.describe('the shortest path from here', () => {
  test.beforeEach(async ({ app, page, team }) => {
    await assignRoute(team.collector, [
      buildCredit({ borrowerName: 'Teresa', point: null }),
      buildCredit({ borrowerName: 'Ana', point: offsetPoint(ORIGIN, 3000, 0) }),
      buildCredit({ borrowerName: 'Beto', point: offsetPoint(ORIGIN, 1000, 0) }),
      buildCredit({ borrowerName: 'Celia', point: offsetPoint(ORIGIN, 2000, 0) }),
    ]);
    await app.signIn(team.collector);
    await app.downloadRoute();

    await page.getByRole('button', { name: 'Ordenar visitas' }).click();
    await page.getByRole('radio', { name: 'Camino más corto desde aquí' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('reorders the list and says what it saves', async ({ page }) => {
    await expect(page.getByRole('button', { name: 'días de atraso' })).toHaveText(SORTED_CARDS);
    await expect(page.getByText('ahorras 3.0 km')).toBeVisible();
  });

  test('numbers the pins and selects the next visit', async ({ page }) => {
    await page.getByRole('tab', { name: 'Mapa' }).click();

    await expect(page.getByLabel('Visita 3: Ana')).toHaveText('3');
    await expect(page.getByRole('button', { name: 'Siguiente visita' })).toContainText('Beto');
  });

  test('stays after a restart at another position', async ({ app, page, team }) => {
    await app.setDevice({ position: offsetPoint(ORIGIN, 4000, 0) });

    await page.reload();
    await app.submitPassword(team.collector.password);

    await expect(page.getByRole('button', { name: 'días de atraso' })).toHaveText(SORTED_CARDS);
  });
});
