import { EventEmitter } from 'node:events';
import pLimit from 'p-limit';
import { number, object, string } from 'yup';
import { DAY_MS, within } from '../time/clock.js';
import { seal, unseal } from './sealedFile.js';

const STATE_FILE = 'state.json';
/** Nobody waits for the disk for longer than this, which leaves time to answer a command. */
const SAVE_WAIT_MS = 3000;
const RETRY_MS = 30_000;

const damageSchema = object({ file: string().required(), atMs: number().required() });

/**
 * All that the hub remembers, in one file, so that a change and its log entry reach the disk together.
 * Emits `saved` after each write that the disk took.
 */
export class Store extends EventEmitter {
  #folder;
  #troubles;
  #clock;
  #logger;
  #values = {};
  #savedValues = {};
  #owned = new Set();
  #damagedFiles = new Set();
  #lastDamage;
  #oneAtATime = pLimit(1);
  #nextSave = null;
  #retryTimer;
  #damageTimer;
  #isFailing = false;

  constructor({ folder, troubles, clock, logger }) {
    super();
    this.#folder = folder;
    this.#troubles = troubles;
    this.#clock = clock;
    this.#logger = logger;
  }

  async load() {
    const text = await this.#folder.read(STATE_FILE);
    const { fields, isDamaged } = unseal(text ?? seal({}), STATE_FILE);
    this.#values = fields;
    this.#lastDamage = this.fact('lastDamage', null, damageSchema);
    if (isDamaged) await this.setAside(STATE_FILE);
    this.#showDamage();
  }

  /** Whether the last run may have known more than the disk has kept. */
  get mayHaveForgotten() {
    return this.#folder.wasUnwritable || this.#damagedFiles.has(STATE_FILE);
  }

  /**
   * Hands one stored fact to its only owner. A stored value that `schema` refuses gives way to `initial`.
   * @returns {{ value, saved, set }} where `saved` is the value on the disk, and `set` resolves as `save` does.
   *   A value is replaced, never changed in place.
   */
  fact(name, initial, schema) {
    if (this.#owned.has(name)) throw new Error(`The stored fact "${name}" already has an owner`);
    this.#owned.add(name);
    const values = this.#values;
    const saved = () => this.#savedValues[name];
    values[name] = this.#savedValues[name] = this.#checked(values[name], schema) ?? initial;
    return {
      get value() {
        return values[name];
      },
      get saved() {
        return saved();
      },
      set: (value) => {
        values[name] = value;
        return this.save();
      },
    };
  }

  /** Resolves to whether the disk took it, or to null if the disk is still busy with it after 3 s. Never rejects. */
  save() {
    this.#nextSave ??= within(
      this.#clock,
      SAVE_WAIT_MS,
      this.#oneAtATime(() => this.#write()),
      () => null,
    );
    return this.#nextSave;
  }

  /** Keeps a copy of a damaged file before it is written over, and shows the damage on Home for a day. */
  async setAside(file) {
    if (this.#damagedFiles.has(file)) return;
    this.#damagedFiles.add(file);
    this.#logger.warn(`${file} is damaged, and is kept as damaged-${file}`);
    const copied = this.#oneAtATime(() => this.#folder.copy(file, `damaged-${file}`));
    this.#lastDamage?.set({ file, atMs: this.#clock.now() });
    this.#showDamage();
    await copied.catch(() => {});
  }

  stop() {
    this.#clock.clearTimeout(this.#retryTimer);
    this.#clock.clearTimeout(this.#damageTimer);
  }

  #checked(stored, schema) {
    try {
      return stored == null ? null : schema.validateSync(stored);
    } catch {
      this.setAside(STATE_FILE);
      return null;
    }
  }

  #showDamage() {
    const { file, atMs } = this.#lastDamage?.value ?? {};
    const leftMs = DAY_MS - Math.abs(this.#clock.now() - atMs);
    if (!file || leftMs <= 0) return;
    this.#troubles.raise('state_recovered', { file });
    this.#clock.clearTimeout(this.#damageTimer);
    this.#damageTimer = this.#clock.setTimeout(() => this.#troubles.clear('state_recovered'), leftMs);
  }

  async #write() {
    this.#nextSave = null;
    this.#clock.clearTimeout(this.#retryTimer);
    const values = { ...this.#values };
    try {
      await this.#folder.write(STATE_FILE, seal(values));
      this.#savedValues = values;
      this.#isFailing = false;
    } catch (error) {
      if (!this.#isFailing) this.#logger.error({ err: error }, 'The hub could not save its state');
      this.#isFailing = true;
    }

    if (this.#isFailing || this.#folder.isFull) {
      this.#troubles.raise('hub_disk_failed');
      this.#retryTimer = this.#clock.setTimeout(() => this.save(), RETRY_MS);
    } else {
      this.#troubles.clear('hub_disk_failed');
    }
    if (!this.#isFailing) this.emit('saved');
    return !this.#isFailing;
  }
}
