import * as z from 'zod';

/** A failure that whoever ran the command can put right. It is printed without a stack. */
export class OperatorError extends Error {}

const required = (what: string) => ({ error: `must be ${what}` });
const wholeNumber = (min: number, max: number) => {
  const message = required(`a whole number from ${min} to ${max}`);
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
};
const list = z.string().transform((text) =>
  text
    .split(/[,\n]/)
    .map((item) => item.trim())
    .filter(Boolean),
);
const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  required('addresses or ranges with commas between them, like 127.0.0.1,10.0.0.0/8'),
);
const SECRET = required('32 or more random characters: make them with `openssl rand -hex 32`');

const environmentSchema = z.object({
  DATABASE_URL: z
    .string(required('an address like postgres://user:password@host/database'))
    .regex(/^postgres(ql)?:\/\//),
  DATABASE_POOL_SIZE: wholeNumber(2, 200).default(10),
  APP_SECRET: z.string(SECRET).min(32),
  MEDIA_DIR: z.string(required('the folder that holds photos')),
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...required('an address like smtps://user:password@host') }),
  MAIL_FROM: z.string(required('a sender like Hair Care <hello@example.com>')).includes('@'),
  CONTACT_EMAIL: z.email(required('the email address that members can write to')),
  BLOCKED_WORDS: list.default([]),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(4000),
  TRUST_PROXY: list.pipe(z.array(proxy)).default([]),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], required('silent, error, warn or info'))
    .default('info'),
});

/** Checks every setting at once. A blank one counts as not set. */
export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const lines = error.issues.map(({ path, message }) => `  ${String(path[0])} ${message}`);
    throw new OperatorError(['Set these in the environment or in .env:', ...new Set(lines)].join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    secret: data.APP_SECRET,
    mediaDir: data.MEDIA_DIR,
    smtp: { url: data.SMTP_URL, from: data.MAIL_FROM },
    contactEmail: data.CONTACT_EMAIL,
    blockedWords: data.BLOCKED_WORDS,
    host: data.HOST,
    port: data.PORT,
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
  };
}

export type Settings = ReturnType<typeof readSettings>;
