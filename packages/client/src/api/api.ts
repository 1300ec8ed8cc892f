import { API_PREFIX, problemSchema, type ResponseOf, type Route } from '@hair/core/api';
import { storable } from '@hair/core/text';
import { RefusedError, UnreachableError } from '../errors';
import type { ClientPorts } from '../ports';
import type { Api, CallOptions } from '../types';

const CALL_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 120_000;

type Scalar = string | number | boolean;

interface Input {
  params?: Record<string, Scalar>;
  query?: Record<string, Scalar | Scalar[] | null | undefined>;
  body?: unknown;
}

interface Payload {
  type: string;
  body: string | Uint8Array;
}

/** Makes an attempt with an access token, and again if the token had to be renewed. */
export type Authorize = <T>(attempt: (accessToken: string) => Promise<T>) => Promise<T>;

function pathOf(route: Route, { params = {}, query = {} }: Input): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map((item) => `${name}=${encodeURIComponent(storable(String(item)))}`),
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

/** Throws a `RefusedError` only for a refusal in the API's own form, which no proxy or portal sends. */
async function readReply(route: Route, response: Response): Promise<unknown> {
  const body: unknown = await response.json();
  if (response.ok) return route.response.parse(body);
  const retryAfterSeconds = Number(response.headers.get('retry-after')) || 0;
  throw new RefusedError(response.status, problemSchema.parse(body), retryAfterSeconds * 1000);
}

export function createApi(
  { serverUrl, fetch }: Pick<ClientPorts, 'serverUrl' | 'fetch'>,
  closed: AbortSignal,
  authorize?: Authorize,
): Api {
  const baseUrl = serverUrl.replace(/\/$/, '') + API_PREFIX;

  function send<R extends Route>(route: R, input: Input, payload: Payload | undefined, options: CallOptions) {
    async function attempt(accessToken?: string): Promise<ResponseOf<R>> {
      // Not AbortSignal.any, which Safari lacks before 17.4.
      const request = new AbortController();
      const abort = () => request.abort();
      const signals = options.signal ? [closed, options.signal] : [closed];
      const timeout = setTimeout(abort, options.timeoutMs ?? CALL_TIMEOUT_MS);
      try {
        for (const signal of signals) {
          signal.throwIfAborted();
          signal.addEventListener('abort', abort);
        }
        const response = await fetch(baseUrl + pathOf(route, input), {
          method: route.method,
          headers: {
            ...(payload && { 'content-type': payload.type }),
            ...(accessToken !== undefined && { authorization: `Bearer ${accessToken}` }),
          },
          // React Native sends a typed array as it is, but cannot make a Blob from one.
          body: payload?.body as BodyInit | undefined,
          signal: request.signal,
        });
        const reply = await readReply(route, response);
        request.signal.throwIfAborted();
        return reply as ResponseOf<R>;
      } catch (error) {
        throw error instanceof RefusedError ? error : new UnreachableError(error);
      } finally {
        clearTimeout(timeout);
        for (const signal of signals) signal.removeEventListener('abort', abort);
      }
    }
    return authorize && route.access !== 'public' ? authorize(attempt) : attempt();
  }

  return {
    baseUrl,
    call(route, input, options = {}) {
      const { body } = input as Input;
      const json = body === undefined ? undefined : { type: 'application/json', body: JSON.stringify(body) };
      return send(route, input as Input, json, options);
    },
    upload: (route, input, { bytes, type }, options) =>
      send(route, input as Input, { type, body: bytes }, { timeoutMs: UPLOAD_TIMEOUT_MS, ...options }),
  };
}
