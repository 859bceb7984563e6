// Stand-ins for USB sound cards, as unforgiving as real ones: see driver.js. They replace only the kernel, so
// alsa-lib, its configuration and its `plughw:` layer are the real ones. Needs the linker that comes with g++.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { msOf } from '../../../core/audioFormat.js';
import { readProcess } from '../../../hub/processFiles.js';
import { childrenOf } from '../children.js';
import { waitFor } from '../wait.js';

function plugIn(folder, id) {
  const file = (extension) => join(folder, `${id}.${extension}`);
  const log = () => readFileSync(file('log'), 'utf8');
  const card = {
    name: `plughw:CARD=${id},DEV=0`,
    plugIn: () => ['raw', 'log'].forEach((extension) => writeFileSync(file(extension), '')),
    unplug: () => rmSync(file('raw')),
    stopClock: () => writeFileSync(file('stuck'), ''),
    restartClock: () => rmSync(file('stuck')),
    underruns: () => log().split('underrun').length - 1,
    bufferMs: () => msOf(Number([...log().matchAll(/buffer (\d+)/g)].at(-1)[1])),

    /** All that its last channel has played since it was plugged in. The gap of an underrun takes no room in it. */
    read() {
      const bytes = readFileSync(file('raw'));
      return new Int16Array(bytes.length >> 2).map((_, frame) => bytes.readInt16LE(4 * frame + 2));
    },
  };
  card.plugIn();
  return card;
}

/** No direction is given, which is how ALSA lists a card that has a microphone input too. */
const listing = (id) =>
  ['hw', 'plughw'].map(
    (layer) => `namehint.pcm.${layer}_${id} "${layer}:CARD=${id},DEV=0|USB Audio Device, USB Audio"`,
  );

/** Returns the `cards`, and the `env` in which a Node program has them. The default ids are ALSA's for two twins. */
export function plugInCards(parentFolder, ids = ['Device', 'Device_1']) {
  const folder = join(parentFolder, 'cards');
  mkdirSync(folder);
  writeFileSync(join(folder, 'cards.conf'), ids.flatMap(listing).join('\n'));
  return {
    cards: ids.map((id) => plugIn(folder, id)),
    env: {
      USB_CARDS: folder,
      ALSA_CONFIG_PATH: `/usr/share/alsa/alsa.conf:${join(folder, 'cards.conf')}`,
      NODE_OPTIONS: `--import=${new URL('./preload.js', import.meta.url)}`,
    },
  };
}

/** Makes the card run dry, by stopping the playout process of this hub for 20 ms more than the card holds. */
export async function starve(card, hubPid) {
  const playout = childrenOf(hubPid).find((pid) => readProcess(pid, 'cmdline').includes('playout.js'));
  const underrunsBefore = card.underruns();
  await waitFor('an underrun', async () => {
    process.kill(playout, 'SIGSTOP');
    await sleep(card.bufferMs() + 20);
    process.kill(playout, 'SIGCONT');
    await sleep(100);
    return card.underruns() > underrunsBefore;
  });
}
