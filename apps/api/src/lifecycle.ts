import { isUnavailable } from './database';
import { errorCode } from './errorCode';
import { OperatorError } from './settings';

const EXAMPLE = 'DATABASE_URL=postgres://user:password@localhost:5432/name';

function advise(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  if (error instanceof OperatorError) return error.message;

  const code = errorCode(error);
  if (code === 'EADDRINUSE')
    return 'The API’s port is taken: stop what is using it, or set another PORT in .env.';
  if (code === 'EADDRNOTAVAIL') return 'HOST is not an address of this machine: correct it in .env.';
  // The driver raises the SASL error itself when the server wants a password and it has none.
  if (code.startsWith('28') || error.message.startsWith('SASL')) {
    return `PostgreSQL refused the role or its password: name one that it accepts in .env, as ${EXAMPLE}.`;
  }
  if (code === '42501') {
    return `PostgreSQL said “${error.message}”: grant the role that right, or name another in .env, as ${EXAMPLE}.`;
  }
  if (code === '3D000') return `PostgreSQL said “${error.message}”: create it, or correct DATABASE_URL.`;
  if (isUnavailable(error))
    return `PostgreSQL is not answering: start it, or put its address in .env, as ${EXAMPLE}.`;
  return undefined;
}

/** Ends a command that failed, with a sentence on what to do where the cause is a known one. */
export function exitWith(error: unknown): never {
  console.error(advise(error) ?? error);
  process.exit(1);
}

/** Runs `stop` once, although npm passes on a Ctrl-C that the terminal has already delivered. */
export function onShutdown(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0), exitWith);
    });
  }
}
