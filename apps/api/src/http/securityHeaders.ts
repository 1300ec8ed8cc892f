import type { FastifyHelmetOptions } from '@fastify/helmet';

const SELF = "'self'";
const NONE = "'none'";

/** Data needs few of a page's headers, and the rest would outweigh an idle sync. */
export const apiHeaders = {
  'cache-control': 'no-store',
  'content-security-policy': `default-src ${NONE}; frame-ancestors ${NONE}`,
  'x-content-type-options': 'nosniff',
};

export const pageHeaders: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // Skia and the barcode, label and face readers are WebAssembly.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      workerSrc: [SELF],
      // react-native-web writes its styles into the page.
      styleSrc: [SELF, "'unsafe-inline'"],
      // Photos on the device are shown and read through blob: and data: addresses.
      imgSrc: [SELF, 'blob:', 'data:'],
      connectSrc: [SELF, 'blob:', 'data:'],
      fontSrc: [SELF, 'data:'],
      objectSrc: [NONE],
      baseUri: [NONE],
      formAction: [SELF],
      frameAncestors: [NONE],
    },
  },
  // With Helmet's own opener policy this isolates the page, which lets the label reader use threads.
  crossOriginEmbedderPolicy: true,
  frameguard: { action: 'deny' },
};
