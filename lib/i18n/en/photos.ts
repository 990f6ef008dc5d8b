import type { es } from '../es';

export const photos: typeof es.photos = {};
