import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 15_000;
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

/**
 * Returns `sendMail(address, { subject, text })`. Mail leaves this machine only over TLS, to a server whose
 * certificate is valid, unless options in the URL's query say otherwise.
 */
export function createMailer({ url: smtpUrl, from }) {
  const url = new URL(smtpUrl);
  const isElsewhere = !THIS_MACHINE.includes(url.hostname.toLowerCase());
  const defaults = {
    requireTLS: isElsewhere,
    // Postfix and Exim come with a certificate that they signed themselves.
    'tls.rejectUnauthorized': isElsewhere,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  }
  const transport = createTransport(url.href);
  return (address, { subject, text }) => transport.sendMail({ from, to: { address }, subject, text });
}
