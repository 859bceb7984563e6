// An installer's day, from the tarball: both setup commands on a terminal, under a running systemd and behind Caddy,
// with two identical stand-in sound cards and Hamlib's dummy radio.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createHubClient } from '../client/hub.js';
import { computeDay } from '../core/prayerTimes.js';
import { readProcess } from '../hub/processFiles.js';
import { installGlobally, pack } from './support/install.js';
import { bootMachine, canBootMachine } from './support/machine.js';
import { addMosque } from './support/operator.js';
import { CAIRO } from './support/schedule.js';
import { makeSpeech, peak, shareHeard, toBytes, toWav } from './support/speech.js';
import { uploadRecording } from './support/stack.js';
import { CLEAR, CTRL_C, DOWN, ENTER, openTerminal } from './support/terminal.js';
import { plugInCards, starve } from './support/usbCards/index.js';
import { waitFor } from './support/wait.js';

const HUB = 'mosque-broadcast-hub.service';
const RIGCTLD = 'mosque-broadcast-rigctld.service';
const HUB_SETTINGS = '/etc/mosque-broadcast/hub.env';

// For the name localhost, Caddy signs the certificate itself.
const TRUST_CADDY = 'NODE_EXTRA_CA_CERTS=/etc/caddy/root.crt';

/** A machine with the package, the cards, and a Caddy whose own authority is known. */
async function prepareMachine(t) {
  const machine = await bootMachine(t);
  const { dir, run } = machine;
  await installGlobally(dir, (await pack(dir)).path);

  const { cards, env } = plugInCards(dir);
  const cardVariables = machine.seenInside(
    Object.entries(env)
      .map((pair) => pair.join('='))
      .join(' '),
  );
  writeFileSync(
    join(dir, 'cards.conf'),
    `[Service]\nEnvironment=${cardVariables}\nEnvironmentFile=-/srv/test/clock.env\nReadWritePaths=/srv/test/cards`,
  );
  await run(
    `install -D /srv/test/cards.conf -m 644 -t /etc/systemd/system/${HUB}.d; chmod -R a+w /srv/test/cards`,
  );

  await run(
    `printf 'other.localhost {\\n respond kept\\n}\\n' > /etc/caddy/Caddyfile; systemctl start caddy`,
  );
  await run('install -m 644 /var/lib/caddy/.local/share/caddy/pki/authorities/local/root.crt /etc/caddy/');

  const command = (line) => `${TRUST_CADDY} ${cardVariables} mosque-broadcast ${line}`;
  return {
    ...machine,
    cards: { internet: cards[1], radio: cards[0] },
    command,
    type: (line) => run(command(line)),
    terminal: (line) => openTerminal(machine.spawn, command(line)),
    isKeyed: async () => (await run('echo t | socat - TCP:127.0.0.1:4532')) !== '0',
    hubProcess: (file) => machine.processesOf(HUB).find((pid) => readProcess(pid, 'cmdline').includes(file)),
  };
}

async function setUpServer(machine) {
  const terminal = machine.terminal('server setup');
  await terminal.answer(
    [/have a certificate/],
    [/server's name/, `https://LocalHost/${ENTER}`],
    [/send mail/, DOWN + ENTER],
  );
  const { code, found } = await terminal.finish(/Server key: (\S+)[^]*running at https:\/\/localhost/);
  assert.equal(code, 0);
  assert.match(await machine.run('cat /etc/caddy/Caddyfile'), /respond kept/);
  return found;
}

async function setUpHub(machine, serverKey) {
  const { internet, radio } = machine.cards;
  const terminal = machine.terminal('hub setup --trust-clock --rigctld "-m 1 -P RIG"');
  await terminal.answer(
    [/server's address/, `https://localhost${ENTER}`],
    [/server's key/, `AAAA-BBBB${ENTER}`],
    [/feeds the amplifier/],
    [/loudspeakers/, 'n'],
  );
  assert.deepEqual([peak(radio.read()) > 0, peak(internet.read())], [true, 0]);
  await terminal.answer(
    [/feeds the amplifier/, DOWN + ENTER],
    [/loudspeakers/, 'y'],
    [/feeds the transmitter/, DOWN + ENTER],
    [/transmitter's card/, 'y'],
    [/transmitter keyed/, DOWN.repeat(6) + ENTER],
    [/--ptt/, `rigctld://127.0.0.1${ENTER}`],
    [/frequency/, `454,5${ENTER}`],
    [/opens the receivers/, `dtmf:1#${ENTER}`],
    [/closes them/],
    [/as a test/, 'n'],
    [/relay board/, DOWN + DOWN + ENTER],
    [/address and port/, `127.0.0.1:5020${ENTER}`],
    [/Modbus address/],
  );
  assert.match(await terminal.answer([/A check failed/, DOWN + DOWN + ENTER]), /relay board does not answer/);
  assert.match(
    await terminal.answer([/server's key/, CLEAR + serverKey.toLowerCase() + ENTER]),
    /key is wrong/,
  );
  const { code, found } = await terminal.finish(/Pairing code: (\w+)/);
  assert.equal(code, 0);
  return found;
}

/** Makes the card of this mode run dry again and again until it has played `speech`. The other must stay silent. */
async function assertHeardThroughUnderruns(machine, mode, speech, start) {
  const [card, other] = [machine.cards[mode], machine.cards[mode === 'radio' ? 'internet' : 'radio']];
  const [from, otherFrom] = [card.read().length, other.read().length];
  const started = start();
  await waitFor('the first sound', () => peak(card.read().subarray(from)) > 0, { everyMs: 200 });
  for (let count = 0; count < 4; count++)
    await sleep(400).then(() => starve(card, machine.hubProcess('main.js')));
  await started;
  await waitFor('all of the speech', () => shareHeard(speech, card.read().subarray(from)) > 0.7, {
    everyMs: 1000,
  });
  assert.equal(peak(other.read().subarray(otherFrom)), 0);
}

async function speak(machine, { token }, speech) {
  const live = machine.spawn(
    `MOSQUE_BROADCAST_TOKEN=${token} ${machine.command('live --server https://localhost')}`,
  );
  live.stdin.end(toBytes(speech));
  assert.deepEqual(await once(live, 'exit'), [0, null]);
}

function restartHubAt(machine, nowMs) {
  const preloads = ['usbCards/preload.js', 'movedClock.js'].map(
    (file) => `--import=/srv/checkout/e2e/support/${file}`,
  );
  writeFileSync(join(machine.dir, 'clock.env'), `TEST_NOW_MS=${nowMs}\nNODE_OPTIONS=${preloads.join(' ')}`);
  return machine.run(`systemctl restart ${HUB}`);
}

test(
  'a server and a hub, installed by their setup commands',
  { skip: !canBootMachine() && 'needs root, systemd, control groups and overlay mounts' },
  async (t) => {
    const machine = await prepareMachine(t);
    const pairingCode = await setUpHub(machine, await setUpServer(machine));
    const admin = await addMosque(await machine.expose(8080), { pairingCode });
    const hub = createHubClient(admin.api, admin.mosque.id, {});
    const waitForIdle = () =>
      waitFor(
        'an idle hub',
        async () => {
          const { online, broadcastState, hasSettings, missingRecordings } = await hub.getStatus();
          return online && hasSettings && missingRecordings.length === 0 && broadcastState === 'idle';
        },
        { everyMs: 300 },
      );
    const adhan = makeSpeech({ seconds: 4, seed: 5 });
    const recording = await uploadRecording(admin, admin.mosque.id, toWav(adhan), { category: 'adhan' });
    const schedule = ['asr', 'maghrib'].map((prayer) => ({
      prayer,
      autoPlay: true,
      recordingId: recording.id,
    }));
    const day = computeDay(CAIRO, new Date(Date.now() + 86_400_000).toISOString().slice(0, 10));
    await restartHubAt(machine, Date.parse(day.dhuhr));
    await admin.api.saveSettings(admin.mosque.id, { ...CAIRO, revision: admin.mosque.revision, schedule });
    await waitForIdle();

    for (const [mode, prayer] of Object.entries({ internet: 'asr', radio: 'maghrib' })) {
      await t.test(`in ${mode} mode a voice and an adhan reach one card, through underruns`, async () => {
        await hub.setMode(mode);
        const speech = makeSpeech({ seconds: 4, seed: 6 });
        await assertHeardThroughUnderruns(machine, mode, speech, () => speak(machine, admin, speech));
        await waitForIdle();
        await restartHubAt(machine, Date.parse(day[prayer]) - 3000);
        await assertHeardThroughUnderruns(machine, mode, adhan, () => {});
        await waitForIdle();
      });
    }

    await t.test('check and unkey use the installed settings', async () => {
      await machine.run('echo T 1 | socat - TCP:127.0.0.1:4532');
      assert.match(await machine.type('hub unkey'), /is unkeyed/);
      assert.equal(await machine.isKeyed(), false);
      await assert.rejects(machine.type('hub check'), {
        stdout: /ok +server[^]*FAILED +speaker .*busy.*systemctl stop[^]*ok +ptt[^]*FAILED +relays/,
      });
      await assert.rejects(machine.run('setpriv --reuid=nobody mosque-broadcast hub unkey'), /Use sudo/);
    });

    await t.test(
      "a crashed hub's guard outlives the service's restart, and cuts no later broadcast",
      async () => {
        await hub.play(recording.id);
        await waitFor('the key', machine.isKeyed);
        const guard = machine.hubProcess('guardProcess.js');
        // Held still, so that it wakes with its work undone when the new hub is on air.
        process.kill(guard, 'SIGSTOP');
        const crashed = machine.hubProcess('main.js');
        process.kill(crashed, 'SIGKILL');
        await waitFor('the service to unkey', async () => !(await machine.isKeyed()));
        await waitFor('the restarted hub', () => hub.acknowledge(), { everyMs: 500 });
        await waitForIdle();

        const speaking = speak(machine, admin, makeSpeech({ seconds: 6 }));
        await waitFor('the key', machine.isKeyed);
        process.kill(guard, 'SIGCONT');
        await waitFor('the old guard to leave', () => !readProcess(guard, 'cmdline'));
        await speaking;
      },
    );

    await t.test("setup offers today's answers, and when left it changes nothing", async () => {
      const before = await machine.run(`cat ${HUB_SETTINGS}`);
      const terminal = machine.terminal('hub setup');
      const questions = [
        /Go on/,
        /address/,
        /key/,
        /amplifier/,
        /loudspeakers/,
        /feeds the transmitter/,
        /card\?/,
      ];
      questions.push(/keyed/, /frequency/, /opens/, /closes/, /as a test/, /relay board/);
      assert.match(await terminal.answer(...questions.map((question) => [question])), /454\.5[^]*dtmf:1#/);
      assert.match(
        await terminal.answer([/A check failed/, CTRL_C]),
        /speaker plughw:CARD=Device_1,[^]*radio plughw:CARD=Device,[^]*ptt rigctld:\/\/127.0.0.1\s[^]*:5020/,
      );
      assert.equal((await terminal.finish(/unfinished/)).code, 1);
      assert.equal(await machine.run(`cat ${HUB_SETTINGS}`), before);
      await machine.run(`systemctl is-active ${HUB} && systemctl is-active ${RIGCTLD}`);
    });

    await t.test('flags answer for a script, and what fails is not installed', async () => {
      await assert.rejects(machine.type('hub setup --frequency 455'), /nothing was changed/);
      assert.match(await machine.type('hub setup --relays none'), /is paired/);
      assert.match(
        await machine.run(`stat -c %a ${HUB_SETTINGS}; cat ${HUB_SETTINGS}`),
        /^600(?![^]*RELAYS)[^]*454\.5/,
      );

      await assert.rejects(
        machine.type('server setup --port 80'),
        /did not start[^]*earlier settings are back/,
      );
      assert.doesNotMatch(await machine.type('server setup'), /Server key/);
      assert.match(await machine.type('server new-key'), /Server key/);
    });

    await t.test(
      'a backup, typed as the manual has it, restores a server that the service can open',
      async () => {
        const [data, backups] = ['/var/lib/mosque-broadcast-server', '/var/backups/mosque'];
        const makeFolders = `install -d -o mosque-server -m 700 ${backups} ${data}`;
        await machine.run(makeFolders);
        await machine.type(`server backup ${backups}/today`);
        await machine.run(`systemctl stop mosque-broadcast-server; mv ${data} ${data}.old; ${makeFolders}`);
        assert.match(await machine.type(`server restore ${backups}/today`), /1 recording/);
        assert.equal(await machine.run(`find ${data} ! -user mosque-server`), '');
        await machine.run('systemctl start mosque-broadcast-server');
        await waitForIdle();
      },
    );

    await t.test('after a power cut all starts again, and a hub that has lost ffmpeg says so', async () => {
      await machine.run(
        `printf '\\nInaccessiblePaths=/usr/bin/ffmpeg' >> /etc/systemd/system/${HUB}.d/cards.conf`,
      );
      await machine.cutPower();
      await waitForIdle();
      assert.equal(await machine.isKeyed(), false);
      const hasTrouble = async () =>
        (await hub.getStatus()).troubles.some(({ code }) => code === 'hub_ffmpeg_missing');
      await waitFor('the trouble', hasTrouble, { everyMs: 300 });
    });
  },
);
