import { z } from 'zod';
import { buildTextSchema } from './text';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_DISPLAY_NAME_LENGTH = 50;

export const INVALID_EMAIL_MESSAGE = 'Enter a valid e-mail address';
export const PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters, and hard to guess`;

// Looser than the server's rule, so that every registered address passes.
const emailSchema = z
  .string()
  .trim()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE);

const currentPasswordSchema = z.string().min(1, 'Enter your password');

const newPasswordSchema = z
  .string()
  .refine(
    password => [...password].length >= MIN_PASSWORD_LENGTH,
    `Password must be at least ${MIN_PASSWORD_LENGTH} characters`,
  )
  .refine(
    password => [...password].length <= MAX_PASSWORD_LENGTH,
    `Password must be ${MAX_PASSWORD_LENGTH} characters or fewer`,
  );

export const emailFormSchema = z.object({ email: emailSchema });
export const signInFormSchema = emailFormSchema.extend({ password: currentPasswordSchema });
export const signUpFormSchema = emailFormSchema.extend({ password: newPasswordSchema });

export type Credentials = z.infer<typeof signInFormSchema>;

export const newPasswordFormSchema = z.object({
  currentPassword: z.string(),
  newPassword: newPasswordSchema,
});
export const passwordChangeFormSchema = newPasswordFormSchema.extend({
  currentPassword: currentPasswordSchema,
});

export type PasswordFormValues = z.infer<typeof newPasswordFormSchema>;

export const profileFormSchema = z.object({
  displayName: buildTextSchema('Name', MAX_DISPLAY_NAME_LENGTH).refine(
    displayName => displayName !== '',
    'Add a name',
  ),
  handle: z
    .string()
    .transform(handle => handle.trim().replace(/^@/, '').toLowerCase())
    .pipe(
      z.string().regex(/^[a-z0-9_]{3,24}$/, 'Use 3 to 24 letters (a–z), numbers or underscores'),
    ),
});

export type ProfileFormValues = z.infer<typeof profileFormSchema>;
