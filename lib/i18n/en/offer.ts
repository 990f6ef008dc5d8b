import type { es } from '../es';

export const offer: typeof es.offer = {};
