import { fireEvent, screen } from '@testing-library/react-native';

import type { RouteBundle } from '@/lib/api/generated';
import { getCreditDetail } from '@/lib/db/credits';
import { getDraft } from '@/lib/db/drafts';

import { COLLECTOR } from './accounts';
import { buildRouteBundle, type VisitOverrides } from './factories';
import { VISIT_ID } from './field-work';
import { renderApp } from './render-app';
import { getSession, type TestApp, type TestAppOptions } from './test-app';
import { pressButton } from './user-actions';

export const VISIT_URL = `/visit/${VISIT_ID}`;
export const FORM_URL = `${VISIT_URL}/procedure`;

/** Today's route of `COLLECTOR`, whose only visit is `VISIT_ID`. */
export function buildVisitBundle(
  visit: VisitOverrides = {},
  route?: Partial<RouteBundle['route']>,
): RouteBundle {
  return buildRouteBundle(COLLECTOR, { route, visits: [{ id: VISIT_ID, ...visit }] });
}

/** Opens New Procedure from Credit Detail. */
export async function renderProcedureForm(options: TestAppOptions = {}): Promise<TestApp> {
  const app = await renderApp({ url: VISIT_URL, bundles: [buildVisitBundle()], ...options });
  await pressButton('Nueva gestión');
  await screen.findByRole('button', { name: 'Guardar gestión' });

  return app;
}

export async function selectRadio(name: string): Promise<void> {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function saveProcedureForm(): Promise<void> {
  await pressButton('Guardar gestión');
  await screen.findByText(/^Gestión guardada/);
}

export function getStoredDraft(app: TestApp) {
  return getDraft(getSession(app).database, VISIT_ID);
}

export async function listStoredProcedures(app: TestApp) {
  return (await getCreditDetail(getSession(app).database, VISIT_ID))?.procedures;
}
