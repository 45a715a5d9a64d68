import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const email = z.string().trim().pipe(z.email('common.validation.email'));
const password = z.string().min(1, 'auth.validation.passwordRequired');
const newPassword = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'auth.validation.passwordTooShort')
  .max(MAX_PASSWORD_LENGTH, 'common.validation.tooLong');

export const signInSchema = z.object({ email, password });
export const unlockSchema = z.object({ password });
export const resetRequestSchema = z.object({ email });
export const newPasswordSchema = z.object({ newPassword });
export const changePasswordSchema = z.object({ currentPassword: password, newPassword });
