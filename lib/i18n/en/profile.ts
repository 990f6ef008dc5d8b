import type { es } from '../es';

export const profile: typeof es.profile = {};
