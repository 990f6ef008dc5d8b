import { creditsImport } from './credits.js';
import { guaranteesImport } from './guarantees.js';
import { productsImport } from './products.js';
import { routesImport } from './routes.js';
import { statementsImport } from './statements.js';

/** In the order of a first load: later kinds refer to credits. */
export const IMPORT_DEFINITIONS = {
  credits: creditsImport,
  statements: statementsImport,
  guarantees: guaranteesImport,
  products: productsImport,
  routes: routesImport,
};
