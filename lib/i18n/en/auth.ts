import type { es } from '../es';

export const auth: typeof es.auth = {};
