import type { Readable } from 'node:stream';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** The mail server has refused the address for good, so trying again would only harm our standing with it. */
export class UndeliverableError extends Error {}

export interface Mailer {
  /** Resolves once the mail server has accepted it. */
  send(mail: Mail): Promise<void>;
}

/** Files under keys such as `users/{id}/progress/{uuid}.jpg`, shared by all API processes. */
export interface FileStore {
  /** A reader sees the whole file or none of it. */
  write(key: string, bytes: Uint8Array): Promise<void>;
  /** Undefined when there is no such file. The caller reads or destroys the stream. */
  open(key: string): Promise<{ stream: Readable; size: number } | undefined>;
  /** The names directly inside a folder. */
  list(folder: string): Promise<string[]>;
  /** Removes a file, or a folder with all that it holds, if it is there. */
  remove(key: string): Promise<void>;
}
