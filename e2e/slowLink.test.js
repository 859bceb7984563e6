// Real packets with a 300 ms round trip, on a network that has only IPv4, to a server whose name also has an IPv6 address.
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { isIsolated, rerunIsolated } from '../bench/rig/isolate.js';
import { startPacketLink } from '../bench/rig/packetLink.js';
import { createHubClient } from '../client/hub.js';
import { addMosque, openSite } from './support/operator.js';
import { makeSpeech, readWav, shareHeard, toWav } from './support/speech.js';
import { uploadRecording } from './support/stack.js';
import { waitFor } from './support/wait.js';

rerunIsolated();
const skip = !(isIsolated() && existsSync('/dev/net/tun')) && 'needs root, iproute2 and a TUN device';

/** A NODE_OPTIONS under which every name has this address, and then one that cannot be reached. */
function resolvingTo(address) {
  const found = JSON.stringify([
    { address, family: 4 },
    { address: '2001:db8::1', family: 6 },
  ]);
  const code = `import dns from 'node:dns'; dns.lookup = (name, options, done) => process.nextTick(done, null, ${found});`;
  return `--import=data:text/javascript;base64,${btoa(code)}`;
}

test('over a slow link the hub pairs and downloads, and live is heard', { skip }, async (t) => {
  const link = await startPacketLink({ delayMs: 150 });
  t.after(link.stop);
  const server = await (await openSite(t)).startServer();
  const farUrl = server.url.replace('127.0.0.1', 'broadcast.test');
  const env = { NODE_OPTIONS: resolvingTo(link.host), MOSQUE_BROADCAST_INSECURE_HTTP: 'true' };
  const farSite = await openSite(t, { env });

  const hub = await farSite.startHub(farUrl);
  const admin = await addMosque(server.url, hub);
  await waitFor('the settings to arrive', async () => (await admin.status()).hasSettings);
  await farSite.assertCarriesVoice(farUrl, admin, hub);

  const speech = makeSpeech({ seconds: 2, seed: 2 });
  const recording = await uploadRecording(admin, admin.mosque.id, toWav(speech));
  await createHubClient(admin.api, admin.mosque.id, {}).play(recording.id);
  await waitFor('the recording', () => shareHeard(speech, readWav(hub.speakerFile)) > 0.7, { everyMs: 1000 });
});
