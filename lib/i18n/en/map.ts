import type { es } from '../es';

export const map: typeof es.map = {};
