import * as z from 'zod';
import { requiredText } from '../text';

export const ROLES = ['member', 'moderator', 'editor'] as const;
export type Role = (typeof ROLES)[number];

const EMAIL = 'Enter your email, like name@example.com.';
export const emailSchema = z.string().trim().toLowerCase().max(254, EMAIL).pipe(z.email(EMAIL));

const TOO_LONG = 'Use 128 characters or fewer.';
export const newPasswordSchema = z.string().min(10, 'Use at least 10 characters.').max(128, TOO_LONG);
export const passwordSchema = z.string().min(1, 'Enter your password.').max(128, TOO_LONG);

export const displayNameSchema = requiredText(40, 'Choose a name for other members to see.');

/** A mailed code, as she may type or paste it: spaces and dashes don't matter. */
export const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{8}$/, 'Enter the 8 digits from the email.');

export const memberSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  displayName: z.string(),
  role: z.enum(ROLES),
  createdAt: z.iso.datetime(),
  premiumUntil: z.iso.datetime().nullable(),
  lifetime: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;
