import type { es } from '../es';

export const agreement: typeof es.agreement = {};
