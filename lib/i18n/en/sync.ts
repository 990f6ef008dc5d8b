import type { es } from '../es';

export const sync: typeof es.sync = {};
