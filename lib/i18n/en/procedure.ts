import type { es } from '../es';

export const procedure: typeof es.procedure = {};
