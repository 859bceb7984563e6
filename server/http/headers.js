import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import fastifyPlugin from 'fastify-plugin';

/** Without helmet's upgrade-insecure-requests, which would break plain HTTP on localhost. */
const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  // The microphone's AudioWorklet is loaded from a blob.
  scriptSrc: ["'self'", 'blob:'],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:'],
  mediaSrc: ["'self'", 'data:', 'blob:'],
  // The user may point the app at another server, and crash reports go to the operator's own address.
  connectSrc: ['*', 'ws:', 'wss:', 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

export const headers = fastifyPlugin(async (app, { isEncrypted }) => {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: isEncrypted && { includeSubDomains: false },
  });
  // Any origin may call: there are no cookies, so a page can only use a token that it was given.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    allowedHeaders: ['Authorization', 'Content-Type', 'Range'],
    exposedHeaders: ['Content-Range', 'Retry-After'],
    maxAge: 7200,
    strictPreflight: false,
  });
});
