import { createClient, type Client, type ClientPorts } from '@hair/client';
import { memoryPorts, memoryStore } from './memoryPorts';

/** Stands between a device and the server. `send` passes the request on. */
export type Network = (
  send: () => Promise<Response>,
  request: RequestInit & { url: string },
) => Promise<Response>;

const noSignal = () => Promise.reject(new TypeError('Network request failed'));

export const networks = {
  online: (send) => send(),
  offline: noSignal,
  /** The server acts on each request, and the device never hears. */
  losingReplies: (send) =>
    send()
      .then((reply) => reply.arrayBuffer())
      .then(noSignal),
  hotelWifi: async () =>
    new Response('<h1>Welcome, guest</h1>', { headers: { 'content-type': 'text/html' } }),
} satisfies Record<string, Network>;

/**
 * A real client on a phone that keeps its data in memory, talking to a test server. Its timers don't run
 * by themselves: call `sync()`, or run one of `timers`. Pass `timer: systemTimer` to have them run.
 */
export async function startDevice(server: { url: string }, overrides: Partial<ClientPorts> = {}) {
  const store = memoryStore();
  let client: Client;

  const device = {
    store,
    network: networks.online as Network,
    /** How wrong its clock is, in milliseconds. */
    skew: 0,
    /** The path of each request that it has tried. */
    requests: [] as string[],
    timers: new Set<{ delayMs: number; run(): void }>(),
    get client() {
      return client;
    },
    get account() {
      const account = client.account.get();
      if (!account) throw new Error('Nobody is signed in on this device.');
      return account;
    },
    get records() {
      return device.account.records;
    },
    get status() {
      return device.account.sync.status.get();
    },
    sync: () => device.account.sync.now(),
    wake: () => ports.wake(),
    signIn: ({ email, password }: { email: string; password: string }) => client.signIn({ email, password }),
    /** Quits the app and opens it again. */
    async restart() {
      client.close();
      client = await createClient(ports);
    },
    /** Lets the next request to `path` reach the server, and keeps its reply until `release()`. */
    holdReply(path: string) {
      const usual = device.network;
      let release!: () => void;
      const released = new Promise<void>((resolve) => (release = resolve));
      const answered = new Promise<void>((resolve) => {
        device.network = async (send, request) => {
          if (!request.url.endsWith(path)) return usual(send, request);
          device.network = usual;
          const reply = await send();
          const body = await reply.arrayBuffer();
          resolve();
          await released;
          return new Response(body, reply);
        };
      });
      return { answered, release };
    },
  };

  const { fetch: send = fetch } = overrides;
  const ports = memoryPorts({
    serverUrl: server.url,
    store,
    clock: { now: () => Date.now() + device.skew },
    timer(run, delayMs) {
      const timer = { delayMs, run: () => void (device.timers.delete(timer) && run()) };
      device.timers.add(timer);
      return () => device.timers.delete(timer);
    },
    ...overrides,
    fetch(url, init) {
      device.requests.push(new URL(url).pathname);
      return device.network(() => send(url, init), { ...init, url });
    },
  });
  client = await createClient(ports);
  return device;
}

export type Device = Awaited<ReturnType<typeof startDevice>>;

/** A device on which she has signed in and synced. */
export async function signedInDevice(
  server: { url: string },
  member: { email: string; password: string },
  overrides?: Partial<ClientPorts>,
): Promise<Device> {
  const device = await startDevice(server, overrides);
  await device.signIn(member);
  await device.sync();
  return device;
}
