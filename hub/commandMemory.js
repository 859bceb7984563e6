import { createHash } from 'node:crypto';
import { array, object, string } from 'yup';
import { Refusal } from '../core/refusal.js';

const REMEMBERED_COMMANDS = 200;

const commandsSchema = array(object({ id: string().required(), fingerprint: string().required() }));

const fingerprintOf = (request) =>
  createHash('sha256').update(JSON.stringify(request)).digest('base64url').slice(0, 16);

/** The latest commands and their answers, kept on the disk so that a repeat acts once even across a restart. */
export class CommandMemory {
  #commands;
  #running = new Map();

  constructor({ store }) {
    this.#commands = store.fact('commands', [], commandsSchema);
  }

  /** A promise of the answer that this id already has, or null if the id is new. */
  recall(id, request) {
    const known = this.#commands.value.find((command) => command.id === id);
    if (!known) return null;
    if (known.fingerprint !== fingerprintOf(request))
      return Promise.resolve(new Refusal('command_id_reused').toJSON());
    return this.#running.get(id) ?? Promise.resolve(known.error ?? null);
  }

  /** `answer` resolves to null or an error. Until then, the answer on the disk is that the hub restarted. */
  async remember(id, request, answer) {
    const fingerprint = fingerprintOf(request);
    this.#running.set(id, answer);
    this.#keep({ id, fingerprint, error: new Refusal('hub_restarted').toJSON() });
    this.#keep({ id, fingerprint, error: await answer });
    this.#running.delete(id);
  }

  #keep(command) {
    const others = this.#commands.value.filter(({ id }) => id !== command.id);
    this.#commands.set([...others, command].slice(-REMEMBERED_COMMANDS));
  }
}
