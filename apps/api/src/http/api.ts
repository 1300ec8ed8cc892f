import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Context } from '../context';
import { validateWith } from './errors';
import type { Endpoint } from './handle';
import { mount } from './mount';
import { apiHeaders } from './securityHeaders';

/** The plugin for everything below `API_PREFIX`. */
export async function api(
  app: FastifyInstance,
  { context, endpoints }: { context: Context; endpoints: Endpoint[] },
): Promise<void> {
  app.decorateRequest('caller', null);
  app.setValidatorCompiler(validateWith);
  // Parsing a reply drops any column that its schema does not name.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (reply) => JSON.stringify(compiled.parse(reply));
  });
  // Another site's form can post text, but not JSON.
  app.removeContentTypeParser('text/plain');
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(apiHeaders);
    done();
  });

  await app.register(cookie);
  await app.register(compress, { encodings: ['gzip'], threshold: 4096, globalDecompression: false });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Natural Hair Care Tracker', version: '1.0.0' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  for (const endpoint of endpoints) {
    app.register((scope, _options, done) => {
      mount(scope, context, endpoint);
      done();
    });
  }
  for (const module of context.modules) await module.attach?.(app, context);
}
