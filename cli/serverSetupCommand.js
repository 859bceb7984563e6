import { InvalidArgumentError } from 'commander';
import { plainText } from '../core/typed.js';
import { rerunWithInstalledSettings } from './installedSettings.js';
import { flag } from './options.js';

/** Also takes the name from a pasted address. */
export function hostName(text) {
  const url = URL.parse(`https://${plainText(text).replace(/^https?:\/\//i, '')}`);
  if (url?.href === `https://${url?.hostname}/` && /^[a-z\d][a-z\d.-]*$/.test(url.hostname))
    return url.hostname;
  throw new InvalidArgumentError('Give a name alone, such as broadcast.example.org.');
}

/** `serverOptions(flags)` reads flags as the server does, and throws where it would. */
export function addServerSetup(server, serverOptions) {
  server
    .command('setup')
    .description('ask for the settings, install and start the service, and show its key')
    .addOption(
      flag('--domain <name>', "the server's name, for which Caddy gets a certificate").argParser(hostName),
    )
    .option('--test-mail <address>', 'check the mail settings by sending to this address')
    .option('--new-key', 'replace the key with which hubs pair')
    .option('--yes', "ask nothing: take the flags, and today's settings for the rest")
    .hook('preAction', () => rerunWithInstalledSettings('server'))
    .action(async (_, command) =>
      (await import('./setup/serverSetup.js')).setUpServer(command, serverOptions),
    );
}
