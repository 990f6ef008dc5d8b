import type { es } from '../es';

export const supervisor: typeof es.supervisor = {};
