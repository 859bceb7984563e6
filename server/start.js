import { mkdirSync, readFileSync } from 'node:fs';
import { isIPv6 } from 'node:net';
import { buildServer } from './app.js';
import { isLoopback } from './loopback.js';
import { openStorage } from './storage.js';

/** Long enough for a command to pass its deadline. An upload that takes longer is cut, and its sender told. */
const SHUTDOWN_GRACE_MS = 6000;
/** A city's hubs all dial at once after a restart. */
const LISTEN_BACKLOG = 4096;

/** Passwords and live sound leave this machine only encrypted, unless the operator insists. */
function chooseHost({ host, tls, proxy, insecureHttp }) {
  const mayBePublic = Boolean(tls || proxy || insecureHttp);
  if (host && !isLoopback(host) && !mayBePublic)
    throw new Error(
      `To listen on ${host}, give --tls-cert and --tls-key, or --behind-proxy if a proxy does TLS`,
    );
  return host ?? (tls || insecureHttp ? '0.0.0.0' : '127.0.0.1');
}

function readCertificate({ certFile, keyFile }) {
  return { cert: readFileSync(certFile), key: readFileSync(keyFile) };
}

async function openRedis(url) {
  const { Redis } = await import('ioredis');
  const redis = new Redis(url, {
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    commandTimeout: 2000,
    retryStrategy: (attempt) => Math.min(attempt * 100, 1000),
  });
  // The cluster reports an outage once, where this would report each attempt.
  redis.on('error', () => {});
  return redis;
}

/**
 * Opens the storage and listens. Resolves to `{ url, app, reloadCertificate, close }`.
 * `tls` is `{ certFile, keyFile }`, and `proxy` the addresses whose X-Forwarded-For is believed.
 * Options that are not named here go to `buildServer`.
 */
export async function startServer(options) {
  const { port = 0, dataDir, databaseUrl, redisUrl, tls, proxy, logger } = options;
  if (redisUrl && !databaseUrl)
    throw new Error('--redis joins several servers, which also need one --database');
  const host = chooseHost(options);
  const https = tls && readCertificate(tls);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });

  const db = await openStorage({ dataDir, databaseUrl, logger });
  const redis = redisUrl ? await openRedis(redisUrl) : null;
  let app;
  async function close() {
    const timer = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await app?.close();
    clearTimeout(timer);
    redis?.disconnect();
    await db.destroy();
  }

  try {
    app = await buildServer({
      ...options,
      db,
      databaseDir: databaseUrl ? undefined : dataDir,
      redis,
      https,
      trustProxy: proxy ?? false,
    });
    // Sockets, and as many again for HTTP. Past that a connection is closed before it costs anything.
    app.server.maxConnections = 2 * app.hubs.limits.sockets;
    await app.listen({ port, host, backlog: LISTEN_BACKLOG });
  } catch (error) {
    await close();
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Choose another with --port`)
      : error;
  }

  const shownHost = { '0.0.0.0': '127.0.0.1', '::': '[::1]' }[host] ?? (isIPv6(host) ? `[${host}]` : host);
  return {
    url: `${tls ? 'https' : 'http'}://${shownHost}:${app.server.address().port}`,
    app,
    close,
    /** Takes up a renewed certificate without dropping a connection. False if there is none. */
    reloadCertificate() {
      if (tls) app.server.setSecureContext(readCertificate(tls));
      return Boolean(tls);
    },
  };
}
