import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { callOverTls, makeCertificate, startNginx } from './support/nginx.js';
import { addMosque, openSite } from './support/operator.js';
import { toWav } from './support/speech.js';
import { PASSWORD } from './support/stack.js';
import { waitFor } from './support/wait.js';

async function openTrustingSite(t) {
  const certificate = makeCertificate((await openSite(t)).dir);
  return { certificate, site: await openSite(t, { env: { NODE_EXTRA_CA_CERTS: certificate.certFile } }) };
}

describe('TLS', { concurrency: true }, () => {
  test('with its own certificate the server carries a voice over wss, and renews without a restart', async (t) => {
    const { site, certificate } = await openTrustingSite(t);
    const { ca, certFile, keyFile } = certificate;
    const server = await site.startServer([
      '--host',
      '127.0.0.1',
      '--tls-cert',
      certFile,
      '--tls-key',
      keyFile,
    ]);
    assert.match(server.url, /^https:/);
    const hub = await site.startHub(server.url);
    const account = { email: 'imam@example.org', password: PASSWORD, displayName: 'Imam' };
    const { token } = (await callOverTls(`${server.url}/auth/register`, { ca, json: account })).body;
    const json = { pairingCode: hub.pairingCode, name: 'Test Mosque' };
    const mosque = (await callOverTls(`${server.url}/mosques`, { ca, token, json })).body;
    await site.assertCarriesVoice(server.url, { token }, hub);
    await assert.rejects(fetch(`${server.url}/health`), ({ cause }) => /SELF_SIGNED/.test(cause.code));

    await writeFile(keyFile, 'half written');
    server.child.kill('SIGHUP');
    await server.printed(/(The old one stays in use)/);
    assert.equal((await callOverTls(`${server.url}/health`, { ca })).status, 200);

    const renewed = makeCertificate(certFile.replace(/\/[^/]+$/, ''), 'second');
    server.child.kill('SIGHUP');
    const status = await waitFor('the new certificate', () =>
      callOverTls(`${server.url}/mosques/${mosque.id}/hub`, { ca: renewed.ca, token }),
    );
    assert.equal(status.body.online, true);
    for (const secret of [token, hub.pairingCode, PASSWORD]) assert.ok(!server.output.includes(secret));
  });

  test("behind the example nginx it carries a voice and an upload, and counts each client's own attempts", async (t) => {
    const { site, certificate } = await openTrustingSite(t);
    const { ca } = certificate;
    const server = await site.startServer(['--behind-proxy', '--limit-scale', '0.2']);
    const url = await startNginx(t, site.dir, certificate, [server.url]);
    const hub = await site.startHub(url, ['--server-key', await site.newKey()]);
    const admin = await addMosque(server.url, hub);
    await site.assertCarriesVoice(url, admin, hub);

    // Past nginx's default limit of 1 MB.
    const form = new FormData();
    for (const field of [
      ['mosqueId', admin.mosque.id],
      ['title', 'Sermon'],
      ['category', 'sermon'],
    ])
      form.append(...field);
    form.append('file', new Blob([toWav(new Int16Array(30 * 48_000))]), 'sermon.wav');
    const encoded = new Response(form);
    const upload = {
      body: Buffer.from(await encoded.arrayBuffer()),
      headers: Object.fromEntries(encoded.headers),
    };
    assert.equal(
      (await callOverTls(`${url}/recordings`, { ca, token: admin.token, ...upload })).body.durationSec,
      30,
    );

    const signIn = async (password, options) =>
      (await callOverTls(`${url}/auth/login`, { ca, json: { email: admin.email, password }, ...options }))
        .status;
    const guesses = [];
    for (const forged of ['10.0.0.1', '10.0.0.2', '10.0.0.3'])
      guesses.push(await signIn('a wrong guess', { headers: { 'X-Forwarded-For': forged } }));
    assert.deepEqual(guesses, [401, 401, 429]);
    // Linux answers on all of 127.0.0.0/8, which gives the test a second client.
    if (process.platform === 'linux')
      assert.equal(await signIn(PASSWORD, { localAddress: '127.0.0.2' }), 200);
  });

  test('flags that would expose passwords, or make no sense, are refused with what to give', async (t) => {
    const site = await openSite(t);
    const refusals = [
      [['--host', '0.0.0.0'], /give --tls-cert and --tls-key, or --behind-proxy/],
      [['--tls-cert', 'cert.pem'], /go together/],
      [['--redis', 'redis://127.0.0.1:1'], /also need one --database/],
      [['--database', 'mysql://user:hunter2@127.0.0.1/name'], /^(?!.*hunter2).*starts with postgres:/],
    ];
    for (const [flags, message] of refusals) {
      const { code, output } = await site.run(['server', '--port', '0', '--data', site.dir, ...flags]);
      assert.equal(code, 1);
      assert.match(output, message);
    }
  });
});
