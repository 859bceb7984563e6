// Loaded into each Node process that has the stand-in cards. In the playout process it starts their driver, and has
// ALSA call that wherever it would have called the kernel.
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { isMainThread, Worker } from 'node:worker_threads';

if (isMainThread && process.argv[1]?.endsWith('playout.js')) {
  const driver = new Worker(new URL('./driver.js', import.meta.url));
  const [openAddress] = await once(driver, 'message');

  // ALSA looks a plug-in up in a shared library. This one has no code: only a name for the driver's address.
  const path = join(process.env.USB_CARDS, `plugin-${process.pid}`);
  const symbols = [`_snd_pcm_hw_open=${openAddress}`, '__snd_pcm_hw_open_dlsym_pcm_001=1'];
  execFileSync('ld', ['-shared', '-o', `${path}.so`, '-lc', ...symbols.map((it) => `--defsym=${it}`)]);
  writeFileSync(`${path}.conf`, `pcm_type.hw.lib "${path}.so"`);
  process.env.ALSA_CONFIG_PATH += `:${path}.conf`;

  // Node would stop the driver's thread first, and then wait for ever for a thread that is calling it.
  process.on('exit', () => process.kill(process.pid, 'SIGKILL'));
}
