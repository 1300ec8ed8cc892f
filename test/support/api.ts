import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  connectDatabase,
  createAccount,
  createServer,
  diskFileStore,
  hashPassword,
  migrate,
  readSettings,
  startSignIn,
  type Mail,
  type ServerDependencies,
  type Settings,
} from '@hair/api';
import type { Role } from '@hair/core/accounts';
import { createCaller } from '../../dev/caller';
import { createDatabaseIfMissing, databaseUrl, dropDatabase } from '../../dev/postgres';
import { simulatedPurchaseVerifier } from '../../dev/purchaseVerifier';

/** Any dependency can be replaced. `purchaseVerifier: undefined` gives a server like production's. */
interface Options extends Partial<Omit<ServerDependencies, 'database' | 'settings'>> {
  settings?: Partial<Settings>;
}

interface NewMember {
  role?: Role;
  /** True unless given. */
  confirmed?: boolean;
  premium?: boolean;
  displayName?: string;
  email?: string;
}

const PASSWORD = 'satin bonnet sundays';
let passwordHash: Promise<string> | undefined;

const unique = () => randomBytes(6).toString('hex');

/** Keeps running, from wherever a test puts it. */
function movableClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    advance(milliseconds: number) {
      offset += milliseconds;
    },
    set(instant: number) {
      offset = instant - Date.now();
    },
  };
}

/** A real, listening server with a database and a media folder of its own. */
export async function startTestApi(options: Options = {}) {
  const url = databaseUrl(`hair_test_${unique()}`);
  const mediaDir = await mkdtemp(path.join(tmpdir(), 'hair-media-'));
  const clock = movableClock();
  const mail: Mail[] = [];
  const closers: (() => Promise<void>)[] = [];
  const environment = {
    DATABASE_URL: url,
    DATABASE_POOL_SIZE: '4',
    APP_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIR: mediaDir,
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'hello@example.com',
    CONTACT_EMAIL: 'care@example.com',
    PORT: '0',
    LOG_LEVEL: 'error',
  };

  async function startServer(own: Options = {}) {
    const settings = { ...readSettings(environment), ...options.settings, ...own.settings };
    const database = connectDatabase(settings.databaseUrl, { poolSize: settings.databasePoolSize });
    const server = await createServer({
      clock,
      files: diskFileStore(mediaDir),
      mailer: { send: async (message) => void mail.push(message) },
      purchaseVerifier: simulatedPurchaseVerifier,
      ...options,
      ...own,
      database,
      settings,
    });
    // A browser may hold a connection open that it has never used.
    server.app.addHook('preClose', async () => server.app.server.closeAllConnections());
    let closed: Promise<void> | undefined;
    const close = () => (closed ??= server.app.close().then(database.close));
    closers.push(close);

    const origin = await server.app.listen({ host: settings.host, port: settings.port });
    return {
      ...server,
      /** `call` and `send`, as a stranger. */
      ...createCaller(origin),
      /** The origin, without `/api`. */
      url: origin,
      db: database.db,
      /** `call` and `send` on this server, with exactly this access token. */
      as: ({ accessToken }: { accessToken: string }) => createCaller(origin, () => accessToken),
      close,
    };
  }

  async function close() {
    await Promise.all(closers.map((closeServer) => closeServer()));
    await Promise.all([dropDatabase(url), rm(mediaDir, { recursive: true, force: true })]);
  }

  await createDatabaseIfMissing(url);
  const first = await migrate(url)
    .then(() => startServer())
    .catch(async (error) => {
      await close();
      throw error;
    });
  const { context, db } = first;

  /** Makes a signed-in member, without the cost of hashing or the limit on sign-ups. */
  async function signUp(wanted: NewMember = {}) {
    const { role = 'member', confirmed = true, premium = false, displayName = 'Imani' } = wanted;
    const { email = `${role}-${unique()}@example.com` } = wanted;
    const member = await createAccount(db, {
      email,
      displayName,
      role,
      emailConfirmed: confirmed,
      lifetime: premium,
      passwordHash: await (passwordHash ??= hashPassword(PASSWORD)),
      createdAt: new Date(context.clock.now()),
    });
    const signedIn = await startSignIn(context, db, member);
    const claims = context.accessTokens.read(signedIn.accessToken);
    /** An access token of this sign-in that is good at the clock's present time. Her calls use one. */
    const freshToken = () => context.accessTokens.issue(member, claims?.signInId ?? '');
    return {
      ...signedIn,
      ...createCaller(first.url, freshToken),
      id: member.id,
      email,
      password: PASSWORD,
      freshToken,
    };
  }

  /** Runs every job that is due, and waits for those under way. */
  async function settle() {
    await context.jobs.runDue();
    await context.jobs.idle();
  }

  return {
    ...first,
    databaseUrl: url,
    mediaDir,
    /** The same settings, for an operator command or a server in a process of its own. */
    environment,
    clock,
    mail,
    signUp,
    settle,
    /** The code in the newest mail to this address. */
    async mailedCode(to: string) {
      await settle();
      const code = mail.findLast((message) => message.to === to)?.text.match(/\b\d{8}\b/)?.[0];
      if (!code) throw new Error(`No code was mailed to ${to}.`);
      return code;
    },
    /** Another server on the same database, media folder, clock and mailbox. */
    startServer,
    /** Stops the first server, and keeps its data. */
    stop: first.close,
    /** Stops every server and removes the data. */
    close,
  };
}

export type TestApi = Awaited<ReturnType<typeof startTestApi>>;
export type TestMember = Awaited<ReturnType<TestApi['signUp']>>;
