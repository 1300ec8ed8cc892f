import type { FastifyInstance } from 'fastify';
import { SECOND } from '../durations';

const GRACE = 20 * SECOND;

/** Node closes only the connections that are idle when shutdown begins, and would wait on the rest. */
export function drainConnections(this: FastifyInstance, done: () => void): void {
  const { server } = this;
  const draining = setInterval(() => server.closeIdleConnections(), 100).unref();
  const deadline = setTimeout(() => server.closeAllConnections(), GRACE).unref();
  server.once('close', () => {
    clearInterval(draining);
    clearTimeout(deadline);
  });
  done();
}
