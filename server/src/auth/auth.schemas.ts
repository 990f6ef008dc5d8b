import { z } from 'zod';
import { createTextSchema, instantSchema, uuidSchema } from '../common/field.schemas.js';
import { userRole } from '../database/schema/index.js';
import { MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH, passwordSchema } from './credentials.schemas.js';

const userRoleSchema = z.enum(userRole.enumValues).meta({ id: 'UserRole' });

const userSchema = z
  .object({
    id: uuidSchema,
    email: z.string(),
    fullName: z.string(),
    role: userRoleSchema,
    supervisorId: uuidSchema.nullable(),
    supervisorName: z.string().nullable(),
    active: z.boolean(),
    timeZone: z.string(),
  })
  .meta({ id: 'User' });

const companySchema = z
  .object({
    name: z.string().nullable(),
    phone: z.string().nullable(),
    complaintsContact: z.string().nullable(),
    contactHours: z
      .object({ start: z.string(), end: z.string() })
      .describe('Local times as HH:mm. start is inclusive and end is exclusive.'),
  })
  .meta({ id: 'Company' });

export const sessionSchema = z
  .object({ token: z.string(), expiresAt: instantSchema, user: userSchema, company: companySchema })
  .meta({ id: 'Session' });

const enteredPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const loginRequestSchema = z
  .object({
    email: createTextSchema(MAX_EMAIL_LENGTH).min(1).toLowerCase(),
    password: enteredPasswordSchema,
  })
  .meta({ id: 'LoginRequest' });

export const passwordChangeRequestSchema = z
  .object({ currentPassword: enteredPasswordSchema, newPassword: passwordSchema })
  .meta({ id: 'PasswordChangeRequest' });

export type UserRole = z.output<typeof userRoleSchema>;
export type Company = z.output<typeof companySchema>;
export type Session = z.output<typeof sessionSchema>;
export type LoginRequest = z.output<typeof loginRequestSchema>;
export type PasswordChangeRequest = z.output<typeof passwordChangeRequestSchema>;
