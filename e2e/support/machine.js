// A throwaway machine with a running systemd and a network of only loopback. It sees this machine's files, but what it
// changes stays in the test's folder. Needs root.
import { execFile, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import { childrenOf } from './children.js';
import { waitFor } from './wait.js';

const CHECKOUT = resolve(import.meta.dirname, '../..');
const NAMESPACES = ['--mount', '--pid', '--net', '--uts', '--ipc', '--cgroup'];
const PATH = '/srv/test/prefix/bin:/opt/node:/usr/sbin:/usr/bin:/sbin:/bin';

const findControlGroups = () => /^\S+ (\S+) cgroup2 rw/m.exec(readFileSync('/proc/mounts', 'utf8'))?.[1];

/** A container often has the namespaces, but no systemd, or no file system that can hold an overlay. */
const TRY_THE_PARTS = `test -x /lib/systemd/systemd && test -w "$0" && mkdir root changes work &&
  mount -t overlay overlay -o lowerdir=/,upperdir=changes,workdir=work root &&
  test -x root/lib/systemd/systemd && mount -t proc proc root/proc && mount -t cgroup2 cgroup2 root/sys`;

export function canBootMachine() {
  if (process.getuid?.() !== 0) return false;
  const cwd = mkdtempSync(join(tmpdir(), 'mosque-machine-'));
  const trial = [...NAMESPACES, '--fork', 'sh', '-c', TRY_THE_PARTS, findControlGroups() ?? ''];
  const { status } = spawnSync('unshare', trial, { cwd });
  rmSync(cwd, { recursive: true });
  return status === 0;
}

/** Inside it, its `dir` is /srv/test and the checkout /srv/checkout. */
export async function bootMachine(t) {
  const dir = mkdtempSync(join(tmpdir(), 'mosque-machine-'));
  chmodSync(dir, 0o755);
  // systemd needs a control group to itself. It gets one below this process's own.
  const ownGroup = /^0::(.*)$/m.exec(readFileSync('/proc/self/cgroup', 'utf8'))[1];
  const group = mkdtempSync(join(findControlGroups(), ownGroup, 'mosque-machine-'));
  let launcher, init;

  /** The program and arguments that run a shell command inside, as root. */
  const inside = (command) => [
    'nsenter',
    [`--target=${init}`, ...NAMESPACES, 'env', '-i', `PATH=${PATH}`, 'TERM=xterm', 'sh', '-c', command],
  ];
  const run = async (command) => (await promisify(execFile)(...inside(command))).stdout.trim();

  async function powerOn() {
    const unshare = `echo $$ > "$0/cgroup.procs" && exec unshare ${NAMESPACES.join(' ')} --kill-child sh "$@"`;
    const script = [join(import.meta.dirname, 'machine.sh'), dir, CHECKOUT, process.execPath];
    launcher = spawn('setpriv', ['--pdeathsig=KILL', 'sh', '-c', unshare, group, ...script], {
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    init = await waitFor('the machine to start', () => childrenOf(launcher.pid)[0]);
    // Until then, a command inside would still see the real machine's files.
    await waitFor('systemd', () => readFileSync(`/proc/${init}/comm`, 'utf8') === 'systemd\n');
    await waitFor('the boot to end', () => run('systemctl is-active multi-user.target'), { everyMs: 200 });
  }

  async function powerOff() {
    launcher.kill('SIGKILL');
    const isEmpty = () => readFileSync(join(group, 'cgroup.events'), 'utf8').includes('populated 0');
    await waitFor('the machine to stop', isEmpty);
    spawnSync('find', [group, '-mindepth', '1', '-type', 'd', '-delete']);
  }

  t.after(async () => {
    await powerOff();
    spawnSync('rmdir', [group]);
    rmSync(dir, { recursive: true, force: true });
  });
  await powerOn();

  return {
    dir,
    run,
    spawn: (command) => spawn(...inside(command)),
    cutPower: () => powerOff().then(powerOn),

    /** The text with this machine's paths as they are inside. */
    seenInside: (text) => text.replaceAll(dir, '/srv/test').replaceAll(CHECKOUT, '/srv/checkout'),

    /** The processes of a service, by their ids outside. */
    processesOf: (unit) =>
      readFileSync(join(group, 'system.slice', unit, 'cgroup.procs'), 'utf8')
        .match(/\d+/g)
        .map(Number),

    /** Resolves to a URL out here that leads to this HTTP port inside. */
    async expose(port) {
      const door = createServer((socket) => {
        const { stdin, stdout } = spawn(...inside(`exec socat - TCP:127.0.0.1:${port},nodelay`));
        pipeline(socket, stdin, () => {});
        pipeline(stdout, socket, () => {});
      });
      await once(door.listen(0, '127.0.0.1').unref(), 'listening');
      return `http://127.0.0.1:${door.address().port}`;
    },
  };
}
