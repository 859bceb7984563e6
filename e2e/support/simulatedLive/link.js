import { Duplex } from 'node:stream';

/** IP, TCP and TLS, for each write. */
const HEADER_BYTES = 74;

/** TCP connections in memory, on a link whose `delayMs` and `kbps` can change, and which fails as networks do. */
export class SimulatedLink {
  #connections = new Set();
  #ways = { up: { stalledUntilMs: 0, busyUntilMs: 0 }, down: { stalledUntilMs: 0, busyUntilMs: 0 } };

  delayMs = 10;
  kbps = Infinity;
  /** A lost write arrives a round trip later, and holds up those behind it on its connection. */
  lossPercent = 0;

  get connectionCount() {
    return [...this.#connections].filter(({ ends }) => !ends[0].destroyed && !ends[0].writableEnded).length;
  }

  /** The two ends of a new connection: the one that dials, and the server's. */
  connect() {
    const connection = { isSilent: false, ends: [] };
    const [up, down] = [this.#ways.up, this.#ways.down];
    connection.ends.push(this.#end(connection, up, 1), this.#end(connection, down, 0));
    this.#connections.add(connection);
    return connection.ends;
  }

  /** Every connection breaks, and both ends learn it. */
  reset() {
    for (const { ends } of this.#connections) for (const end of ends) end.destroy();
    this.handOver();
  }

  /** Every connection goes silent for ever, and new ones work. */
  handOver() {
    for (const connection of this.#connections) connection.isSilent = true;
    this.#connections.clear();
  }

  /** Nothing arrives for a time, and then all that waited does. */
  stall(forMs, ways = ['up', 'down']) {
    for (const way of ways) this.#ways[way].stalledUntilMs = Date.now() + forMs;
  }

  #end(connection, way, otherEnd) {
    const travelling = [];
    function deliver() {
      const dueInMs = () => Math.max(travelling[0].atMs, way.stalledUntilMs) - Date.now();
      while (travelling.length > 0 && dueInMs() <= 0) {
        const { arrive } = travelling.shift();
        if (!connection.isSilent) arrive(connection.ends[otherEnd]);
      }
      if (travelling.length > 0) setTimeout(deliver, Math.ceil(dueInMs()));
    }
    const send = (byteCount, arrive) => {
      if (connection.isSilent) return;
      way.busyUntilMs = Math.max(Date.now(), way.busyUntilMs) + ((byteCount + HEADER_BYTES) * 8) / this.kbps;
      const crossings = Math.random() * 100 < this.lossPercent ? 3 : 1;
      const atMs = way.busyUntilMs + crossings * this.delayMs;
      if (travelling.push({ atMs, arrive }) === 1) setTimeout(deliver, 1);
    };
    const end = new Duplex({
      read() {},
      write: (bytes, _, done) => done(send(bytes.length, (other) => other.push(bytes))),
      writev(pieces, done) {
        this._write(Buffer.concat(pieces.map(({ chunk }) => chunk)), null, done);
      },
      final: (done) => done(send(0, (other) => other.push(null))),
      destroy: (_, done) => done(send(0, (other) => setImmediate(() => other.destroy()))),
    });
    return Object.assign(end, { remoteAddress: '127.0.0.1', setTimeout() {} });
  }
}
