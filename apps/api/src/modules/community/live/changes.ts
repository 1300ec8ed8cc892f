import pg from 'pg';
import type { Context } from '../../../context';

interface Listeners {
  /** The id of a post, member or sign-in that changed, in any process. */
  onChange: (id: string) => void;
  /** The connection has gone, and changes are being missed until `listen` is called again. */
  onLoss: () => void;
}

/** One LISTEN connection, opened when it is first needed. The migration's triggers notify it. */
export function createChangeListener({ pool, log }: Context, { onChange, onLoss }: Listeners) {
  let current: { client: pg.Client; ready: Promise<unknown> } | undefined;

  function lose(client: pg.Client, error: unknown) {
    if (current?.client !== client) return;
    current = undefined;
    log.warn({ err: error }, 'stopped hearing of community changes');
    void client.end();
    onLoss();
  }

  function open() {
    const client = new pg.Client({ ...pool.options, application_name: 'community changes' });
    client.on('notification', ({ payload = '' }) => onChange(payload));
    client.on('error', (error) => lose(client, error));
    const ready = client.connect().then(() => client.query('listen community'));
    ready.catch((error: unknown) => lose(client, error));
    return { client, ready };
  }

  return {
    /** Resolves once every later change will be heard. */
    listen: () => (current ??= open()).ready,
    /** A connection that only listens would never notice a server that vanished. */
    check() {
      if (!current) return;
      const { client, ready } = current;
      ready.then(() => client.query('select')).catch((error: unknown) => lose(client, error));
    },
    async close() {
      const client = current?.client;
      current = undefined;
      await client?.end();
    },
  };
}
