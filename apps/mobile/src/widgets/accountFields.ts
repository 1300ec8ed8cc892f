/** Text field settings that let keyboards and password managers do their part. */

export const EMAIL_FIELD = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const PASSWORD_FIELD = {
  label: 'Password',
  secureTextEntry: true,
  autoComplete: 'current-password',
} as const;

export const NEW_PASSWORD_FIELD = {
  label: 'New password',
  hint: 'At least 10 characters. A few unrelated words work well.',
  secureTextEntry: true,
  autoComplete: 'new-password',
} as const;

export const CODE_FIELD = {
  label: '8-digit code',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} as const;

export const DISPLAY_NAME_FIELD = {
  label: 'Display name',
  hint: 'What other members see. It doesn’t have to be your real name.',
  autoComplete: 'nickname',
  autoCapitalize: 'words',
  autoCorrect: false,
} as const;
