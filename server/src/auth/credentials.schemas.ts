import { z } from 'zod';

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const passwordSchema = z.string().min(10).max(128);
