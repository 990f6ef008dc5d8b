import type { es } from '../es';

export const route: typeof es.route = {};
