import websocket from '@fastify/websocket';
import { API_PREFIX, type Route } from '@hair/core/api';
import Fastify, { type FastifyInstance } from 'fastify';
import { startBackgroundWork } from './background';
import { createContext, type Context, type Dependencies } from './context';
import { MINUTE } from './durations';
import { notFound } from './http';
import { api } from './http/api';
import { sendProblem } from './http/errors';
import { healthEndpoints } from './http/health';
import { redact, RequestLog, serializers } from './http/logging';
import { drainConnections } from './http/shutdown';
import { webApp } from './http/webApp';

export interface ServerDependencies extends Dependencies {
  /** The folder of the built web app. Without one, only the API is served. */
  webRoot?: string;
  /** Standard output unless given. */
  logStream?: { write(line: string): void };
}

export interface Server {
  /** Ready to listen. Closing it finishes requests and jobs, and leaves the database to its owner. */
  app: FastifyInstance;
  context: Context;
  routes: Route[];
}

export async function createServer({
  webRoot,
  logStream,
  ...dependencies
}: ServerDependencies): Promise<Server> {
  const { logLevel, trustProxy } = dependencies.settings;
  const app = Fastify({
    logger: { level: logLevel, serializers, redact, stream: logStream },
    logController: new RequestLog(),
    trustProxy: trustProxy.length > 0 && trustProxy,
    bodyLimit: 100_000,
    // Long enough for a photo on a weak signal.
    requestTimeout: 5 * MINUTE,
    // A request that arrives during shutdown is answered properly, and its connection then closed.
    return503OnClosing: false,
    frameworkErrors: sendProblem,
  });
  const context = createContext(dependencies, app.log);
  const endpoints = [
    ...healthEndpoints(context),
    ...context.modules.flatMap((module) => module.routes?.(context) ?? []),
  ];

  app.setErrorHandler(sendProblem);
  await app.register(websocket, { options: { maxPayload: 4096 } });
  await app.register(api, { prefix: API_PREFIX, context, endpoints });
  if (webRoot) {
    await app.register(webApp, { root: webRoot });
  } else {
    app.setNotFoundHandler((request, reply) => sendProblem(notFound(), request, reply));
  }
  app.addHook('preClose', drainConnections);
  app.addHook('onClose', startBackgroundWork(context));

  return { app, context, routes: endpoints.map((endpoint) => endpoint.route) };
}
