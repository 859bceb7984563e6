import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { numberBetween } from '../options.js';
import { hostName } from '../serverSetupCommand.js';
import { askPassword, askText, choose, required } from './prompts.js';

/** Mail to this port is encrypted from the start. On others it is upgraded. */
const SMTPS_PORT = 465;

function existingFile(path) {
  if (path && existsSync(path)) return resolve(path);
  throw new Error('There is no such file');
}

/** By the setting that stands for each way to get TLS. */
const TLS_QUESTIONS = {
  domain: async ({ domain }) => ({
    domain: await askText("The server's name, which must point at this machine", domain, hostName),
  }),
  tlsCert: async ({ tlsCert, tlsKey }) => ({
    tlsCert: await askText('The file of the certificate chain', tlsCert, existingFile),
    tlsKey: await askText('The file of its private key', tlsKey, existingFile),
  }),
  behindProxy: () => ({ behindProxy: true }),
  insecureHttp: () => ({ insecureHttp: true }),
};

export const TLS_WAYS = Object.keys(TLS_QUESTIONS);

export const WITHOUT_TLS = Object.fromEntries([...TLS_WAYS, 'tlsKey'].map((name) => [name, undefined]));

async function askTls(settings) {
  const choices = [
    ['domain', 'Let Caddy get one and renew it', 'free, and needs only a name'],
    ['tlsCert', 'I have its files'],
    ['behindProxy', 'My own proxy has it'],
    settings.insecureHttp && ['insecureHttp', 'None, as now'],
  ];
  const current = TLS_WAYS.find((name) => settings[name]);
  const way = await choose('Phones and hubs need the server to have a certificate', choices, current);
  return { ...WITHOUT_TLS, ...(await TLS_QUESTIONS[way](settings)) };
}

async function askMailServer({ mailFrom }) {
  const host = await askText("The mail server's name", '', hostName);
  const port = await askText('Its port', SMTPS_PORT, numberBetween(1, 65_535, { whole: true }));
  const user = await askText('The user name there. Leave it empty for none');
  const password = user && ((await askPassword('Its password')) ?? '');
  const signIn = user && `${encodeURIComponent(user)}:${encodeURIComponent(password)}@`;
  return {
    smtp: `${port === SMTPS_PORT ? 'smtps' : 'smtp'}://${signIn}${host}:${port}`,
    mailFrom: await askText('The address that mail comes from', mailFrom ?? user, required),
  };
}

async function askMail(settings) {
  const askDetails = await choose('Should it send mail, for forgotten passwords and missed adhans?', [
    settings.smtp && [() => {}, `As now: from ${settings.mailFrom}`],
    [askMailServer, 'Yes, through a mail server…'],
    [() => ({ smtp: undefined }), 'No'],
  ]);
  return askDetails(settings);
}

export const SERVER_QUESTIONS = {
  tls: askTls,
  smtp: askMail,
  testMail: async ({ smtp }) =>
    smtp && { testMail: await askText('An address for a test mail. Leave it empty for none') },
};
