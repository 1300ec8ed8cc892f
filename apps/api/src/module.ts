import type { Command } from 'commander';
import type { FastifyInstance } from 'fastify';
import type { Context } from './context';
import type { Db } from './database';
import type { Endpoint } from './http';
import type { Job } from './jobs';

export interface Erasure {
  userId: string;
  /** She asked for the text of her posts and replies to go as well. */
  erasePosts: boolean;
}

/** Reads the settings, connects, runs an operator's command and disconnects. */
export type WithContext = (action: (context: Context) => Promise<void>) => Promise<void>;

/** All the ways in which a part of the product joins the server. */
export interface Module {
  routes?: (context: Context) => Endpoint[];
  /**
   * For what a route cannot declare, such as a WebSocket (its plugin is registered) or an `onClose`
   * hook. Paths are below `API_PREFIX`.
   */
  attach?: (app: FastifyInstance, context: Context) => void | Promise<void>;
  jobs?: Job<never>[];
  /** Clears what has expired. Every process runs it about once an hour. */
  sweep?: (context: Context) => Promise<void>;
  /**
   * Removes what does not cascade from `users`, in the transaction that then deletes her row.
   * It runs again if the server stops halfway.
   */
  erase?: (context: Context, tx: Db, erasure: Erasure) => Promise<void>;
  commands?: (program: Command, withContext: WithContext) => void;
}
