import type { Mailer } from '@hair/api';

export const printingMailer: Mailer = {
  send({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text.replace(/^/gm, '  | ')}\n`);
    return Promise.resolve();
  },
};
