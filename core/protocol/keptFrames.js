import { BITRATE, FRAME_MS } from '../audioFormat.js';
import { KEPT_SOUND_MS } from './sockets.js';

const CAPACITY = KEPT_SOUND_MS / FRAME_MS;

/** Numbers a broadcast's packets and keeps the newest, acknowledged or not, to give again after a break. */
export class KeptFrames {
  // One block, because packets that each lived 10 s would bring on full garbage collections, and gaps with them.
  #slotBytes = (BITRATE * FRAME_MS) / 8000;
  #bytes = new Uint8Array(CAPACITY * this.#slotBytes);
  #lengths = new Uint16Array(CAPACITY);

  /** The oldest sequence number that is kept. */
  first = 0;
  /** The sequence number of the next packet. */
  total = 0;

  add(packet) {
    if (packet.length > this.#slotBytes) this.#widenSlots(2 * packet.length);
    const slot = this.total++ % CAPACITY;
    this.#bytes.set(packet, slot * this.#slotBytes);
    this.#lengths[slot] = packet.length;
    this.first = Math.max(this.first, this.total - CAPACITY);
  }

  /** Adds those of the consecutive packets that are new. `sequence` is the first one's, and at most `total`. */
  merge(sequence, packets) {
    for (let index = this.total - sequence; index < packets.length; index++) this.add(packets[index]);
  }

  /** Views that later packets overwrite. */
  read(sequence, count) {
    const packets = [];
    for (let slot = sequence % CAPACITY; packets.length < count; slot = (slot + 1) % CAPACITY) {
      const start = slot * this.#slotBytes;
      packets.push(this.#bytes.subarray(start, start + this.#lengths[slot]));
    }
    return packets;
  }

  /** Forgets the packets before `sequence`, also those that have not come. */
  dropBefore(sequence) {
    this.first = Math.max(this.first, sequence);
    this.total = Math.max(this.total, sequence);
  }

  #widenSlots(slotBytes) {
    const packets = this.read(0, CAPACITY);
    this.#slotBytes = slotBytes;
    this.#bytes = new Uint8Array(CAPACITY * slotBytes);
    packets.forEach((packet, slot) => this.#bytes.set(packet, slot * slotBytes));
  }
}
