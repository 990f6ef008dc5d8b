import { queryDatabase } from './support/database';
import { buildCredit, buildGuarantee } from './support/factories';
import { expect, test } from './support/fixtures';
import { openVisit } from './support/visit-steps';

test('acceptance check 10: a located guarantee gets its pin on the map', async ({
  app,
  page,
  team,
}) => {
  const credit = buildCredit({
    guarantees: [buildGuarantee({ description: 'Sedán gris', point: null })],
  });
  await openVisit(app, team.collector, credit);
  await app.setDevice({ position: { lat: 19.397, lng: -99.154 } });

  await page.getByRole('tab', { name: 'Garantías' }).click();
  await page.getByRole('button', { name: 'Ubicar garantía: Sedán gris' }).click();
  await page.getByRole('button', { name: 'Guardar ubicación' }).click();
  await expect(page.getByText('Ubicación guardada el')).toBeVisible();
  await page.getByRole('button', { name: 'Volver' }).click();
  await page.getByRole('tab', { name: 'Mapa' }).click();

  await expect(page.getByRole('button', { name: 'Garantía: Sedán gris' })).toBeInViewport();
  await expect
    .poll(() =>
      queryDatabase('select lat, captured_lat, captured_lng from guarantees where credit_id = $1', [
        credit.id,
      ]),
    )
    .toEqual([{ lat: null, captured_lat: 19.397, captured_lng: -99.154 }]);
});
