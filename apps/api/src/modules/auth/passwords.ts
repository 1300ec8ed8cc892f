import { hash, verify } from '@node-rs/argon2';
import { Refusal } from '../../http';

// Keyboards differ in how they encode an accented letter.
const normalize = (password: string) => password.normalize('NFKC');

/** Argon2id, which is the library's default, with 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> =>
  hash(normalize(password), { memoryCost: 19_456, timeCost: 2, parallelism: 1 });

export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalize(password));
  // Take as long for an email that has no account.
  await hashPassword(password);
  return false;
}

export async function refuseCommonPassword(password: string, email: string): Promise<void> {
  // Unpacking the list would slow every start.
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const plain = normalize(password).trim().toLowerCase();
  const isRepetition = /^(.{0,3})\1+$/su.test(plain);
  if (isRepetition || plain === email || dictionary['passwords-common'].includes(plain)) {
    const message = 'That password is easy to guess. A few unrelated words work well.';
    throw new Refusal(400, 'common_password', message, { field: 'password' });
  }
}
