import * as z from 'zod';
import { okSchema, route } from '../api';
import {
  codeSchema,
  displayNameSchema,
  emailSchema,
  memberSchema,
  newPasswordSchema,
  passwordSchema,
} from './schema';

/** The codes of a 401, by what the app does next. A wrong password is a 400 with its field. */
export const UNAUTHORIZED = {
  /** Refresh, then try again. */
  tokenExpired: 'token_expired',
  /** Ask for her password, and erase nothing. */
  signInEnded: 'sign_in_ended',
  /** Clear the device. */
  accountDeleted: 'account_deleted',
} as const;

/** Browsers keep the refresh token in an HttpOnly cookie; phones take it in the reply, for the keychain. */
const refreshIn = z.enum(['cookie', 'body']).default('body');
const refreshToken = z.string().max(300).optional();
/** Comes with the cookie, which refreshes only together with it. */
const cookieKey = z.string().max(100).optional();

const signedInSchema = z.object({ accessToken: z.string(), refreshToken, cookieKey, member: memberSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const authRoutes = {
  signUp: route({
    method: 'POST',
    path: '/auth/sign-up',
    access: 'public',
    summary: 'Create an account and sign in',
    body: z.object({
      displayName: displayNameSchema,
      email: emailSchema,
      password: newPasswordSchema,
      refreshIn,
    }),
    response: signedInSchema,
  }),
  signIn: route({
    method: 'POST',
    path: '/auth/sign-in',
    access: 'public',
    summary: 'Sign in with email and password',
    body: z.object({ email: emailSchema, password: passwordSchema, refreshIn }),
    response: signedInSchema,
  }),
  refresh: route({
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Rotate the refresh token, from the body or else the cookie',
    body: z.object({ refreshToken, cookieKey }),
    response: signedInSchema,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    access: 'public',
    summary: 'End the sign-in that a refresh token belongs to',
    body: z.object({ refreshToken }),
    response: okSchema,
  }),
  forgotPassword: route({
    method: 'POST',
    path: '/auth/forgot-password',
    access: 'public',
    summary: 'Mail a reset code; the reply is the same for any address',
    body: z.object({ email: emailSchema }),
    response: okSchema,
  }),
  resetPassword: route({
    method: 'POST',
    path: '/auth/reset-password',
    access: 'public',
    summary: 'Set a new password with a mailed code, end every sign-in, and sign in',
    body: z.object({ email: emailSchema, code: codeSchema, password: newPasswordSchema, refreshIn }),
    response: signedInSchema,
  }),
};

export const accountRoutes = {
  get: route({
    method: 'GET',
    path: '/account',
    access: 'member',
    summary: 'The signed-in member',
    response: memberSchema,
  }),
  rename: route({
    method: 'PATCH',
    path: '/account',
    access: 'member',
    summary: 'Change the display name',
    body: z.object({ displayName: displayNameSchema }),
    response: memberSchema,
  }),
  changePassword: route({
    method: 'POST',
    path: '/account/password',
    access: 'member',
    summary: 'Change the password and end other sign-ins',
    body: z.object({ currentPassword: passwordSchema, password: newPasswordSchema }),
    response: okSchema,
  }),
  sendConfirmation: route({
    method: 'POST',
    path: '/account/email/code',
    access: 'member',
    summary: 'Mail a code that confirms the current address',
    response: okSchema,
  }),
  changeEmail: route({
    method: 'POST',
    path: '/account/email',
    access: 'member',
    summary: 'Mail a code to a new address; confirming it makes the change',
    body: z.object({ email: emailSchema, password: passwordSchema }),
    response: okSchema,
  }),
  confirmEmail: route({
    method: 'POST',
    path: '/account/email/confirm',
    access: 'member',
    summary: 'Confirm the address that the latest code went to',
    body: z.object({ code: codeSchema }),
    response: memberSchema,
  }),
  delete: route({
    method: 'POST',
    path: '/account/delete',
    access: 'member',
    summary: 'Delete the account with its records and photos, and if asked, the text of its posts',
    body: z.object({ password: passwordSchema, erasePosts: z.boolean().default(false) }),
    response: okSchema,
  }),
};
