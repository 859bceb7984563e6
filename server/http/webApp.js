import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';

const BUILT_WEB_APP = fileURLToPath(new URL('../../app/dist/web', import.meta.url));

/** Expo puts a hash of the content in the name of each bundle and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/]*$/;

/** Files are looked up for each request, so the folder may be missing at the start or swapped while running. */
export async function webApp(app, { webDir = BUILT_WEB_APP }) {
  await app.register(fastifyStatic, {
    root: webDir,
    suppressWarning: true,
    decorateReply: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader('Vary', 'Accept-Encoding');
      response.setHeader(
        'Cache-Control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
}
