// A certificate for loopback, and the system's nginx running deploy/nginx.conf with it.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { connect } from 'node:net';
import { join } from 'node:path';
import { freePort } from './services.js';
import { waitFor } from './wait.js';

export function makeCertificate(dir, name = 'first') {
  const [certFile, keyFile] = [join(dir, 'cert.pem'), join(dir, 'key.pem')];
  const kind = 'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2'.split(' ');
  const names = ['-subj', `/CN=${name}`, '-addext', 'subjectAltName=IP:127.0.0.1'];
  execFileSync('openssl', [...kind, ...names, '-out', certFile, '-keyout', keyFile], { stdio: 'pipe' });
  return { certFile, keyFile, ca: readFileSync(certFile) };
}

/** Resolves to `{ status, body }`. `fetch` cannot be told to trust one certificate. */
export async function callOverTls(
  url,
  { json, body = json && JSON.stringify(json), token, headers, ...options },
) {
  const sent = request(url, {
    method: body ? 'POST' : 'GET',
    agent: false,
    headers: {
      ...(json && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    ...options,
  });
  const [response] = await once(sent.end(body), 'response');
  return { status: response.statusCode, body: JSON.parse(Buffer.concat(await response.toArray())) };
}

/** Changes only what an operator would: the port, the certificate and the servers. Resolves to the https URL. */
export async function startNginx(t, dir, { certFile, keyFile }, serverUrls) {
  const port = await freePort();
  const site = readFileSync(new URL('../../deploy/nginx.conf', import.meta.url), 'utf8')
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace(/\S+fullchain\.pem/, certFile)
    .replace(/\S+privkey\.pem/, keyFile)
    .replace('server 127.0.0.1:8080;', serverUrls.map((url) => `server ${new URL(url).host};`).join('\n'));
  const folders = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (use) => `${use}_temp_path ${dir}/${use};`,
  );
  const config = join(dir, 'nginx.conf');
  const main = `daemon off; master_process off; pid ${dir}/nginx.pid; events {}`;
  writeFileSync(config, `${main} http { access_log off; ${folders.join(' ')}\n${site} }`);

  // Debian keeps nginx off ordinary users' PATH.
  const env = { PATH: `${process.env.PATH}:/usr/sbin` };
  execFileSync('nginx', ['-t', '-e', 'stderr', '-c', config], { env, stdio: 'pipe' });
  const nginx = spawn('nginx', ['-e', 'stderr', '-c', config], { env, stdio: 'ignore' });
  t.after(() => nginx.kill('SIGKILL'));
  await waitFor('nginx to listen', async () => {
    const socket = connect(port, '127.0.0.1');
    return once(socket, 'connect').finally(() => socket.destroy());
  });
  return `https://127.0.0.1:${port}`;
}
