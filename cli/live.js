import { Command, InvalidArgumentError } from 'commander';
import { flag, insecureFlag, serverFlag } from './options.js';

function parseAudience(text) {
  if (text.trim().toLowerCase() === 'all') return 'all';
  const ids = text.split(/[\s,]+/).filter(Boolean);
  if (ids.length > 0 && ids.every((id) => /^[\w-]{1,64}$/.test(id))) return ids;
  throw new InvalidArgumentError('Give "all", or mosque ids with commas between them.');
}

export const liveCommand = new Command('live')
  .description('go live with raw 48 kHz mono s16le sound from standard input')
  .addOption(serverFlag().makeOptionMandatory())
  .addOption(flag('--mosque <id>', 'needed if you belong to more than one'))
  .addOption(
    flag('--to <all|ids>', 'also call all the mosques that follow this one, or these').argParser(
      parseAudience,
    ),
  )
  .addOption(flag('--acknowledge', "clear the hub's standing error first"))
  .addOption(insecureFlag())
  .addHelpText(
    'after',
    `
It asks you to sign in unless MOSQUE_BROADCAST_TOKEN is set. The end of the input, or Ctrl-C, stops it.
A WAV file of the same format is fine too. SIGUSR1 mutes and unmutes. SIGUSR2 answers the warning that nobody is
speaking, and in the last 15 minutes begins another 90.

Examples:
  arecord -q -t raw -f S16_LE -r 48000 -c 1 -F 5000 | mosque-broadcast live --server URL
  ffmpeg -v error -i talk.mp3 -f s16le -ar 48000 -ac 1 - | mosque-broadcast live --server URL`,
  )
  .action(async (options) => (await import('./live/run.js')).broadcastInput(options));
