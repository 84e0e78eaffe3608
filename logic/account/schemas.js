import {displayNameSchema} from '@streamside/functions/domain/profiles';
import {z} from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'account.errors.emailRequired')
  .pipe(z.email('account.errors.emailInvalid'));

export const passwordResetSchema = z.object({email: emailSchema});

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'account.errors.passwordTooShort');

export const reauthenticationSchema = z.object({
  password: z.string().min(1, 'account.errors.passwordRequired'),
});

export const signInSchema = z.object({
  email: emailSchema,
  ...reauthenticationSchema.shape,
});

export function createEmailChangeSchema(currentEmail) {
  return signInSchema.refine(({email}) => email !== currentEmail, {
    path: ['email'],
    error: 'credentials.email.unchanged',
  });
}

export const passwordChangeSchema = reauthenticationSchema
  .extend({newPassword: newPasswordSchema})
  .refine(({password, newPassword}) => newPassword !== password, {
    path: ['newPassword'],
    error: 'credentials.password.unchanged',
  });

export const consentSchema = z.object({
  isAge13OrOver: z.literal(true, 'account.errors.ageRequired'),
  allowsFaithData: z.literal(true, 'account.errors.faithDataRequired'),
  acceptsTerms: z.literal(true, 'account.errors.termsRequired'),
});

export const signUpSchema = consentSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
});

export const nameSchema = z.object({displayName: displayNameSchema});

export const onboardingSchema = nameSchema.extend({
  // null follows the device's time zone.
  selectedTimeZone: z.string().nullable(),
  morningReminderTime: z.string(),
  isFindable: z.boolean(),
});
