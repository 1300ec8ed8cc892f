import type { Readable } from 'node:stream';
import type { ParsedOf, ResponseOf, Route } from '@hair/core/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Caller } from '../modules/auth/authenticate';

/** The parsed `params`, `query` and `body`, and unless the route is public, who is calling. */
export type Call<R extends Route> = ParsedOf<R> & {
  request: FastifyRequest;
  reply: FastifyReply;
} & (R['access'] extends 'public' ? unknown : Caller);

/** Return one from a handler to answer with bytes in place of JSON. */
export class FileReply {
  constructor(
    readonly content: Readable | Buffer,
    readonly headers: { 'content-type': string } & Record<string, string | number>,
  ) {}
}

type Answer<R extends Route> = ResponseOf<R> | FileReply | Promise<ResponseOf<R> | FileReply>;

export interface Endpoint {
  route: Route;
  handler: (call: never) => unknown;
  /** In bytes, where the server's default of 100 kB is too little. */
  bodyLimit?: number;
  /** The media types of a raw body. */
  accepts?: string[];
}

/** Pairs a declared route with what answers it. Access and input are checked before the handler runs. */
export const handle = <R extends Route>(
  route: R,
  handler: (call: Call<R>) => NoInfer<Answer<R>>,
  options: Pick<Endpoint, 'bodyLimit'> = {},
): Endpoint => ({ route, handler, ...options });

/** The same for a route whose whole body is one file. */
export const handleUpload = <R extends Route>(
  route: R,
  handler: (call: Call<R> & { body: Buffer }) => NoInfer<Answer<R>>,
  options: Required<Pick<Endpoint, 'bodyLimit' | 'accepts'>>,
): Endpoint => ({ route, handler, ...options });

export const OK = { ok: true } as const;
