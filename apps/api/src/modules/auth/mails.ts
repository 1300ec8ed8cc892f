import type { Mail } from '../../ports';
import type { CodePurpose } from './tables';

const APP = 'Natural Hair Care Tracker';

const WORDS = {
  reset: { subject: `Reset your ${APP} password`, action: 'choose a new password' },
  confirm: { subject: `Confirm your email for ${APP}`, action: 'confirm your email' },
};

export const codeMail = (to: string, purpose: CodePurpose, code: string, minutes: number): Mail => ({
  to,
  subject: WORDS[purpose].subject,
  text: [
    `Enter this code in the app to ${WORDS[purpose].action}:`,
    code,
    `It works once, for the next ${minutes} minutes. Keep it to yourself.`,
    'If you didn’t ask for it, you can ignore this email. Nothing has changed.',
  ].join('\n\n'),
});

export const addressTakenMail = (to: string): Mail => ({
  to,
  subject: `This email already has a ${APP} account`,
  text: [
    'Someone asked to move another account to this address, but it already has one of its own.',
    'If that was you, sign in with this address or choose a different one. If not, you can ignore this email.',
  ].join('\n\n'),
});
