import { createTransport } from 'nodemailer';
import type { SMTPError } from 'nodemailer/lib/smtp-connection';
import { UndeliverableError, type Mailer } from '../ports';

function explain(error: unknown): never {
  const { command, responseCode = 0 } = error as SMTPError;
  if (command !== 'RCPT TO') throw error;
  // The server's own words would put her address in the log.
  const message = `The mail server refused a recipient with ${responseCode}.`;
  throw responseCode >= 500 ? new UndeliverableError(message) : new Error(message);
}

export function smtpMailer({ url, from }: { url: string; from: string }): Mailer {
  // Nodemailer would wait ten minutes on a silent server, with every other job behind it.
  const address = new URL(url);
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!address.searchParams.has(timeout)) address.searchParams.set(timeout, '15000');
  }
  const transport = createTransport(address.href);

  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from }).catch(explain);
    },
  };
}
