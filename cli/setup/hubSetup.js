// `hub setup`. Nothing is installed until the answers have been checked.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { intro, log, note, outro } from '@clack/prompts';
import { serverUrl } from '../../core/serverAddress.js';
import { checkRadio } from '../../hub/drivers/radio/installerTools.js';
import { parseBoardSpec, parseKeyerSpec } from '../../hub/drivers/specs.js';
import { explain } from '../explain.js';
import { checkHub, checkServer } from '../hubChecks.js';
import { checkRadioFlags, withoutAbsentHardware } from '../hubFlags.js';
import { installedData } from '../installedSettings.js';
import { requireFlags } from '../options.js';
import { readPairingNote, removePairingNote } from '../pairingNote.js';
import { requireProgram } from '../requireProgram.js';
import { CARD_QUESTIONS } from './cardQuestions.js';
import { keepTrying } from './keepTrying.js';
import { askText, choose, confirm, givenByFlags, interview, isInteractive } from './prompts.js';
import { RADIO_QUESTIONS } from './radioQuestions.js';
import { RELAY_QUESTIONS } from './relayQuestions.js';
import * as services from './services.js';

const RIGCTLD_START_MS = 5000;
const SERVER_ANSWER_MS = 30_000;
const KEY_REFUSALS = ['server_key_needed', 'wrong_server_key'];
const SHOW = { ok: log.success, FAILED: log.error, warning: log.warn, skipped() {} };

async function askServer(settings) {
  const parse = (text) => serverUrl(text, { allowInsecure: settings.insecureHttp });
  const server = await askText("The server's address", settings.server, parse);
  const failure = await checkServer({ ...settings, server }).catch((error) => error);
  if (failure) log.error(explain(failure));
  return !failure || (await confirm('Keep this address?', false))
    ? { server }
    : askServer({ ...settings, server });
}

async function askServerKey({ serverKey }) {
  const question = "The server's key, from its operator. A hub that is paired already needs none";
  return { serverKey: (await askText(question, serverKey)) || undefined };
}

const QUESTIONS = {
  server: askServer,
  serverKey: askServerKey,
  ...CARD_QUESTIONS,
  ...RADIO_QUESTIONS,
  ...RELAY_QUESTIONS,
};

/** Throws for settings that no hub could start with, or that are unsafe even to try. */
function completeSettings(answers) {
  const settings = withoutAbsentHardware(answers);
  requireFlags(settings, ['server', 'speaker']);
  checkRadioFlags(settings);
  settings.server = serverUrl(settings.server, { allowInsecure: settings.insecureHttp });
  if (!settings.ptt || parseKeyerSpec(settings.ptt).kind !== 'rigctld') delete settings.rigctld;
  const relayPort = settings.relays && parseBoardSpec(settings.relays).path;
  if (settings.rigctld?.split(/[\s=]/).includes(relayPort))
    throw new Error('The radio and the relay board cannot share a serial adapter');
  return settings;
}

/** Stands in for the rigctld service during the checks. Resolves to a function that ends it. */
async function startTrialRigctld({ rigctld, ptt }) {
  requireProgram('rigctld', 'libhamlib-utils');
  const child = spawn('rigctld', ['--listen-addr=127.0.0.1', ...rigctld.split(/\s+/)], { stdio: 'ignore' });
  const ended = once(child, 'exit');
  process.prependListener('exit', () => child.kill('SIGKILL'));
  // The checks report a radio that never answers.
  await keepTrying(RIGCTLD_START_MS, () => checkRadio(ptt)).catch(() => {});
  return () => child.kill('SIGKILL') && ended;
}

async function passesChecks(settings) {
  const endRigctld = settings.rigctld ? await startTrialRigctld(settings) : null;
  const hasPassed = await checkHub({ ...settings, sound: settings.key }, (outcome, text) =>
    SHOW[outcome](text),
  );
  await endRigctld?.();
  return hasPassed;
}

async function checkedSettings(command) {
  const options = command.optsWithGlobals();
  const mayAsk = isInteractive(options);
  let settings = completeSettings(
    mayAsk ? await interview(QUESTIONS, options, givenByFlags(command)) : options,
  );
  while (!(await passesChecks(settings)) && !options.force) {
    if (!mayAsk) throw new Error('A check failed, so nothing was changed. --force installs all the same');
    const next = await choose('A check failed. What now?', [
      ['check', 'Check again'],
      ['ask', 'Change the answers'],
      ['install', 'Install all the same'],
    ]);
    if (next === 'install') break;
    if (next === 'ask') settings = completeSettings(await interview(QUESTIONS, settings));
  }
  return settings;
}

/** Resolves to the hub's pairing note, or to null if the server does not answer it. */
async function install(command, settings) {
  const data = installedData('hub');
  log.step('Starting the hub…');
  if (settings.rigctld) services.installDeviceRules();
  else services.removeService('rigctld');
  await removePairingNote(data);
  services.startWithSettings(command, settings, settings.rigctld ? ['rigctld', 'hub'] : ['hub']);

  const answer = await keepTrying(SERVER_ANSWER_MS, () => readPairingNote(data)).catch(() => null);
  if (!KEY_REFUSALS.includes(answer?.refusal?.code) || !isInteractive(settings)) return answer;
  log.error(answer.refusal.message);
  return install(command, { ...settings, ...(await askServerKey(settings)) });
}

export async function setUpHub(command) {
  services.requireInstallable(command);
  intro('Mosque Broadcast: set up this hub');
  if (services.isRunning('hub') && isInteractive(command.opts())) {
    const question = 'The hub must stop meanwhile, so no broadcast or adhan will sound. Go on?';
    if (!(await confirm(question, true))) return outro('Nothing was changed');
  }
  services.pauseServices(['hub', 'rigctld']);

  const answer = await install(command, await checkedSettings(command));
  const seeLog = `sudo journalctl --follow --unit ${services.unitOf('hub')}`;
  if (!answer) throw new Error(`The hub is running, but has not reached the server. See: ${seeLog}`);
  if (answer.refusal)
    throw new Error(`The hub is running, but the server refused it. ${answer.refusal.message}`);
  if (answer.isPaired) return outro('The hub is running, and is paired with its mosque');
  note(`Pairing code: ${answer.code}`, "For the mosque's manager to enter in the app");
  outro(`The hub is running. The code lasts 30 minutes, and the next is shown by: ${seeLog}`);
}
