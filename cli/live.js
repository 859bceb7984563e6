import { Command } from 'commander';
import { flag, insecureFlag, serverFlag } from './options.js';

export const liveCommand = new Command('live')
  .description('go live with raw 48 kHz mono s16le sound from standard input')
  .addOption(serverFlag().makeOptionMandatory())
  .addOption(flag('--mosque <id>', 'needed if you belong to more than one'))
  .addOption(flag('--acknowledge', "clear the hub's standing error first"))
  .addOption(insecureFlag())
  .addHelpText(
    'after',
    `
It asks you to sign in unless MOSQUE_BROADCAST_TOKEN is set. The end of the input, or Ctrl-C, stops it.

Examples:
  arecord -q -t raw -f S16_LE -r 48000 -c 1 -F 5000 | mosque-broadcast live --server URL
  ffmpeg -v error -i talk.mp3 -f s16le -ar 48000 -ac 1 - | mosque-broadcast live --server URL`,
  )
  .action(async (options) => (await import('./live/broadcast.js')).broadcastInput(options));
