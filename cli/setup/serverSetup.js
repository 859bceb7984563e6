// `server setup`. Nothing is installed until the answers have been checked.
import { resolve } from 'node:path';
import { intro, log, note, outro } from '@clack/prompts';
import { createApi } from '../../client/api.js';
import { createMailer } from '../../server/mail/mailer.js';
import { hasServerKey, newServerKey } from '../../server/serverKey.js';
import { openStorage } from '../../server/storage.js';
import { explain } from '../explain.js';
import { becomeServerUser, installedData } from '../installedSettings.js';
import { NONE } from '../options.js';
import { requireProgram } from '../requireProgram.js';
import { addCaddySite, removeCaddySite } from './caddy.js';
import { keepTrying } from './keepTrying.js';
import { confirm, givenByFlags, interview, isInteractive } from './prompts.js';
import { SERVER_QUESTIONS, TLS_WAYS, WITHOUT_TLS } from './serverQuestions.js';
import { requireInstallable, startWithSettings } from './services.js';

const [HTTPS_PORT, PROXIED_PORT] = [443, 8080];
const CERTIFICATE_LIMIT_MS = 60_000;
const TEST_MAIL = { subject: 'Mosque Broadcast', text: 'Your server can send mail.' };

/** The installed settings under the flags, where a flag's way to get TLS replaces the installed way. */
function startingSettings(options, given) {
  const flags = Object.fromEntries(given.map((name) => [name, options[name]]));
  for (const name of ['tlsCert', 'tlsKey', 'web', 'recordings'])
    if (flags[name]) flags[name] = resolve(flags[name]);
  return { ...options, ...(TLS_WAYS.some((way) => flags[way]) && WITHOUT_TLS), ...flags };
}

function completeSettings(answers, given) {
  if (!TLS_WAYS.some((way) => answers[way]))
    throw new Error('Also give --domain, or --tls-cert and --tls-key, or --behind-proxy');
  const hasOwnPort = given.includes('port') || ![HTTPS_PORT, PROXIED_PORT].includes(answers.port);
  return {
    ...answers,
    ...(answers.domain && { behindProxy: true }),
    ...(!hasOwnPort && { port: answers.tlsCert ? HTTPS_PORT : PROXIED_PORT }),
    ...([undefined, NONE].includes(answers.smtp) && { smtp: undefined, mailFrom: undefined }),
  };
}

async function check({ domain, testMail }, { smtp }) {
  requireProgram('ffmpeg');
  if (domain) requireProgram('caddy');
  if (!smtp || !testMail) return;
  await createMailer(smtp)(testMail, TEST_MAIL).catch((cause) => {
    throw new Error(`The test mail was not sent: ${cause.message}`, { cause });
  });
  log.success(`A test mail was sent to ${testMail}`);
}

async function checkedSettings(command, serverOptions) {
  const given = givenByFlags(command);
  let answers = startingSettings(command.optsWithGlobals(), given);
  let answered = given.map((name) => (TLS_WAYS.includes(name) ? 'tls' : name));
  for (; ; answered = []) {
    if (isInteractive(answers)) answers = await interview(SERVER_QUESTIONS, answers, answered);
    try {
      const settings = completeSettings(answers, given);
      await check(settings, serverOptions(settings));
      return settings;
    } catch (error) {
      if (!isInteractive(answers)) throw error;
      log.error(error.message);
    }
  }
}

/** Only its hash is stored, so a key is shown just once. */
async function showNewKey(storage, settings) {
  becomeServerUser();
  const db = await openStorage({ ...storage, mustExist: true });
  const question = 'Replace the key with which hubs pair? Hubs that are paired need none';
  const isWanted =
    settings.newKey ||
    !(await hasServerKey(db)) ||
    (isInteractive(settings) && (await confirm(question, false)));
  if (isWanted) note(`Server key: ${await newServerKey(db)}`, 'Keep this for whoever installs a hub');
  await db.destroy();
}

async function waitForCertificate(domain) {
  log.step('Waiting for the certificate…');
  const { checkServer } = createApi({ server: `https://${domain}` });
  await keepTrying(CERTIFICATE_LIMIT_MS, checkServer).catch((cause) => {
    const advice = 'Check that the name points at this machine, and that ports 80 and 443 are open';
    const problem = `The server is running, but https://${domain} does not answer yet. ${explain(cause)}`;
    throw new Error(`${problem}\n${advice}. Caddy keeps trying: sudo journalctl --unit caddy`, { cause });
  });
}

export async function setUpServer(command, serverOptions) {
  requireInstallable(command);
  intro('Mosque Broadcast: set up this server');
  const settings = await checkedSettings(command, serverOptions);
  const { domain, port } = settings;

  log.step('Starting the server…');
  // In this order, since either may need port 443 from the other.
  if (!domain) removeCaddySite();
  startWithSettings(command, settings);
  if (domain) addCaddySite(settings);

  await showNewKey(serverOptions({ ...settings, data: installedData('server') }), settings);
  if (domain) await waitForCertificate(domain);
  outro(domain ? `The server is running at https://${domain}` : `The server is running on port ${port}`);
}
