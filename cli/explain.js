import { Refusal } from '../core/refusal.js';

const rootOf = (error) => (error.cause || error.errors ? rootOf(error.cause ?? error.errors[0]) : error);

/** An error as an installer needs it: a refusal's text for users, and then what was behind it. */
export function explain(error) {
  if (!(error instanceof Refusal && error.cause)) return error.message;
  // A failed fetch says only that, and keeps the reason further down.
  const reason = error.code === 'no_connection' ? rootOf(error) : error.cause;
  return `${error.message}: ${reason.message}`;
}
