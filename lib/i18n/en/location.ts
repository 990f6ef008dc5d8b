import type { es } from '../es';

export const location: typeof es.location = {};
