import type { es } from '../es';

export const credit: typeof es.credit = {};
