import type { es } from '../es';

export const apiErrors: typeof es.apiErrors = {};
