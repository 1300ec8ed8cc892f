import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports';

export function smtpMailer({ url, from }: { url: string; from: string }): Mailer {
  // Nodemailer would wait ten minutes on a silent server, with every other job behind it.
  const address = new URL(url);
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!address.searchParams.has(timeout)) address.searchParams.set(timeout, '15000');
  }
  const transport = createTransport(address.href);

  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
