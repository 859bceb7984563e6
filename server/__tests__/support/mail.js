import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { makeCertificate } from '../../../e2e/support/nginx.js';
import { cleanUps, tempFolder } from './server.js';

function decode(head, body) {
  if (/encoding: base64/i.test(head)) return Buffer.from(body, 'base64').toString();
  return decodeURIComponent(body.replaceAll('=\r\n', '').replaceAll('%', '%25').replaceAll('=', '%'));
}

/** A mail server with a certificate that it signed itself. `smtp` is the option of the same name for a server. */
export async function startMailServer({ host = '127.0.0.1', ...options } = {}) {
  const { certFile, keyFile } = makeCertificate(await tempFolder());
  const inbox = [];
  const busyAddresses = new Set();
  const busy = Object.assign(new Error('Mailbox busy'), { responseCode: 450 });
  const server = new SMTPServer({
    cert: readFileSync(certFile),
    key: readFileSync(keyFile),
    disableReverseLookup: true,
    onAuth: ({ username, password }, session, done) =>
      password === 'p@/ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, session, done) => done(busyAddresses.has(address) ? busy : null),
    async onData(stream, { envelope, secure }, done) {
      const [head, body] = (await text(stream)).split(/\r\n\r\n(.*)/s);
      inbox.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo[0].address,
        text: decode(head, body),
        secure,
      });
      done();
    },
    ...options,
  });
  server.on('error', () => {});
  await once(server.listen(0, host), 'listening');
  cleanUps.push(() => server.close());
  const url = `${options.secure ? 'smtps' : 'smtp'}://mailer:p%40%2Fss@${host}:${server.server.address().port}`;
  return {
    smtp: { url, from: 'server@example.org' },
    busyAddresses,
    mailsTo: ({ email }) => inbox.filter((mail) => mail.to === email),
  };
}
