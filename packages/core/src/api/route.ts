import type * as z from 'zod';

/** Who may call a route. Moderators and editors are members too. */
export type Access = 'public' | 'member' | 'moderator' | 'editor';

/** One declaration gives the API its validation and OpenAPI entry, and the app its typed call. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `API_PREFIX`, with `:name` for each of `params`. */
  path: string;
  access: Access;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
}

export const API_PREFIX = '/api';

export const route = <const R extends Route>(declaration: R): R => declaration;

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type InputOf<R extends Route> = { [P in keyof R & Part]: z.input<R[P]> };
/** What a handler receives. */
export type ParsedOf<R extends Route> = { [P in keyof R & Part]: z.output<R[P]> };
export type ResponseOf<R extends Route> = z.output<R['response']>;
