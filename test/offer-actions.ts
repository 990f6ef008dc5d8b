import { fireEvent, screen } from '@testing-library/react-native';

import { SOLUTION_PRODUCTS } from '@/dev/demo/company';
import type { SolutionProduct } from '@/lib/api/generated';

import type { VisitOverrides } from './factories';
import { renderApp } from './render-app';
import type { TestApp, TestAppOptions } from './test-app';
import { advanceTime, fillField, pressButton } from './user-actions';
import { buildVisitBundle, VISIT_URL } from './visit-actions';

export const CAPACITY_LABEL = '¿Cuánto puede pagar al mes?';

export interface OfferScreenOptions extends TestAppOptions {
  visit?: VisitOverrides;
  products?: SolutionProduct[];
}

/** Opens Solution Offer from Credit Detail, by default with the three demo products. */
export async function renderOfferScreen({
  visit,
  products = SOLUTION_PRODUCTS,
  ...options
}: OfferScreenOptions = {}): Promise<TestApp> {
  const bundles = [{ ...buildVisitBundle(visit), products }];
  const app = await renderApp({ url: VISIT_URL, bundles, ...options });
  await pressButton('Ofrecer solución');
  await screen.findByLabelText(CAPACITY_LABEL);

  return app;
}

/** Types a capacity and waits for the debounced evaluation. */
export async function enterCapacity(text: string): Promise<void> {
  await fillField(CAPACITY_LABEL, text);
  await advanceTime(300);
}

export async function selectProduct(name: RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}
