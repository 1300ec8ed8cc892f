import {
  API_PREFIX,
  problemSchema,
  type InputOf,
  type Problem,
  type ResponseOf,
  type Route,
} from '@hair/core/api';

type Value = string | number | boolean | undefined;

interface LooseInput {
  params?: Record<string, Value>;
  query?: Record<string, Value>;
  /** Bytes and text are sent as they are, and anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** Match it with `rejects.toMatchObject({ status, code, field })`. */
class CallRefused extends Error {
  readonly code: string;
  readonly field?: string;

  constructor(
    readonly status: number,
    { code, message, field }: Problem,
  ) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

export interface Caller {
  /** The parsed reply. Rejects on a refusal. */
  call: <R extends Route>(route: R, input?: InputOf<R>) => Promise<ResponseOf<R>>;
  /** The response as it came, for any input at all. */
  send: (route: Pick<Route, 'method' | 'path'>, input?: LooseInput) => Promise<Response>;
}

/** Calls the API at `origin` with none of the app's retries, for tests, benchmarks and demo data. */
export function createCaller(origin: string, accessToken?: () => string): Caller {
  const send: Caller['send'] = async ({ method, path }, { params = {}, query = {}, body, headers } = {}) => {
    const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
    const url = new URL(API_PREFIX + filled, origin);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    const isRaw = body instanceof Uint8Array || typeof body === 'string';
    return fetch(url, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken()}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isRaw ? (body as BodyInit) : JSON.stringify(body),
    });
  };

  async function call<R extends Route>(route: R, input?: InputOf<R>): Promise<ResponseOf<R>> {
    const response = await send(route, input as LooseInput);
    const reply: unknown = await response.json();
    if (!response.ok) throw new CallRefused(response.status, problemSchema.parse(reply));
    return route.response.parse(reply) as ResponseOf<R>;
  }

  return { call, send };
}
