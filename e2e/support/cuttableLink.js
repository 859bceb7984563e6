import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * A TCP proxy on loopback that fails as networks do:
 *   reset()     every connection breaks, and both ends learn it
 *   handOver()  every connection goes silent for ever, and new ones work
 *   cut()       nothing gets through, on new connections either, until `mend()` lets all that waited arrive
 * New connections go to `link.targetUrl`, which may be changed.
 */
export async function startCuttableLink(targetUrl) {
  const sockets = new Set();
  const abandoned = new WeakSet();
  let waiting = null;

  function carry(from, to) {
    const pass = (act) => abandoned.has(from) || (waiting ? waiting.push(act) : act());
    sockets.add(from);
    from
      .on('data', (bytes) => pass(() => to.write(bytes)))
      .on('end', () => pass(() => to.end()))
      .on('error', () => pass(() => to.destroy()))
      .on('close', () => sockets.delete(from));
  }

  const server = createServer({ noDelay: true, allowHalfOpen: true }, (near) => {
    const far = connect({
      host: '127.0.0.1',
      port: new URL(link.targetUrl).port,
      noDelay: true,
      allowHalfOpen: true,
    });
    carry(near, far);
    carry(far, near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const link = {
    url: `http://127.0.0.1:${server.address().port}`,
    targetUrl,
    reset: () => sockets.forEach((socket) => socket.destroy()),
    handOver: () => sockets.forEach((socket) => abandoned.add(socket)),
    cut: () => void (waiting ??= []),
    mend() {
      for (const act of waiting) act();
      waiting = null;
    },
    close() {
      server.close();
      link.reset();
    },
  };
  return link;
}
