import { z } from 'zod';

import { emailCodeSchema, emailSchema, passwordSchema } from '@domain/callables';

export const emailFormSchema = z.object({ email: emailSchema });

/** An existing password is checked only by the server, whatever the current length rule is. */
export const passwordFormSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export const signUpFormSchema = z.object({ email: emailSchema, password: passwordSchema });

export const newPasswordFormSchema = z.object({
  code: emailCodeSchema,
  newPassword: passwordSchema,
});
