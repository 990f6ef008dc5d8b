import { z } from 'zod';

import type { PasswordChangeRequest } from '@/lib/api/generated';
import { zPasswordChangeRequest } from '@/lib/api/generated/zod.gen';

const newPasswordSchema = zPasswordChangeRequest.shape.newPassword;

export const PASSWORD_LENGTH_RANGE = {
  min: Number(newPasswordSchema.minLength),
  max: Number(newPasswordSchema.maxLength),
};

export interface PasswordChangeValues extends PasswordChangeRequest {
  confirmation: string;
}

interface PasswordChangeErrors {
  currentPassword?: 'required';
  newPassword?: 'invalid_length' | 'unchanged';
  confirmation?: 'mismatch';
}

export function isValidEmail(email: string): boolean {
  return z.email().safeParse(email).success;
}

export function validatePasswordChange(values: PasswordChangeValues): PasswordChangeErrors {
  const errors: PasswordChangeErrors = {};

  if (values.currentPassword === '') {
    errors.currentPassword = 'required';
  }

  if (!newPasswordSchema.safeParse(values.newPassword).success) {
    errors.newPassword = 'invalid_length';
  } else if (values.newPassword === values.currentPassword) {
    errors.newPassword = 'unchanged';
  }

  if (values.confirmation !== values.newPassword) {
    errors.confirmation = 'mismatch';
  }

  return errors;
}
