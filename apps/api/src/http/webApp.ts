import path from 'node:path';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './refusal';
import { pageHeaders } from './securityHeaders';

/** The plugin that serves the built web app. The build compresses it, so no request pays for that. */
export async function webApp(app: FastifyInstance, options: { root: string }): Promise<void> {
  const root = path.resolve(options.root);
  const assets = path.join(root, 'assets', path.sep);

  await app.register(helmet, pageHeaders);
  await app.register(serveStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders(reply, file) {
      // An asset's name changes with its content.
      reply.header(
        'cache-control',
        file.startsWith(assets) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  app.setNotFoundHandler(({ method, url }, reply) => {
    // A missing script or API route must fail as such, not arrive as HTML.
    const isPage = ['GET', 'HEAD'].includes(method) && !/^\/(api|assets)([/?]|$)|^[^?]*\.\w+(\?|$)/.test(url);
    if (!isPage) throw notFound();
    return reply.sendFile('index.html');
  });
}
