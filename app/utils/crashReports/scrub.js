const HIDDEN = '[hidden]';
const MAX_MESSAGE_LENGTH = 300;

// An error's message is the one free text that is sent, and a library may quote its input there.
const SECRETS = [
  /\b(data|blob|file|content):\S+/gi, // audio, and where it lies
  /\S+(@|%40)\S+/g, // e-mail addresses
  /\bBearer\s+\S+/gi,
  /[\w+/=-]{32,}/g, // tokens
  /"[^"]*"?/g, // typed values and JSON; engines put the names of properties in single quotes
  /\b[A-Z\d]{4}[ -]?[A-Z\d]{4}\b/g, // codes as they are shown
  /\b(?=[a-z\d-]{0,8}\d)[a-z\d]{4}-?[a-z\d]{4}\b/gi, // codes as they may be typed
  /\d+(,\s*-?\d+){7,}/g, // samples
];

const KEPT_FIELDS = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];
const KEPT_CONTEXTS = ['app', 'os', 'runtime', 'react_native_context'];
const KEPT_DEVICE_FIELDS = ['family', 'model', 'manufacturer', 'arch', 'memory_size', 'low_memory'];

const pick = (record = {}, names) =>
  Object.fromEntries(Object.entries(record).filter(([name]) => names.includes(name)));

export function scrubText(text) {
  // Cut between words, since half a secret would match no pattern.
  const isLong = text.length > MAX_MESSAGE_LENGTH;
  const short = isLong ? text.slice(0, MAX_MESSAGE_LENGTH).replace(/\S*$/, '…') : text;
  return SECRETS.reduce((cleaned, secret) => cleaned.replace(secret, HIDDEN), short);
}

function scrubException({ type, value = '', stacktrace, mechanism }) {
  return {
    type,
    value: scrubText(value),
    stacktrace,
    mechanism: mechanism && { ...mechanism, data: undefined },
  };
}

/** Keeps only what is known to be harmless, so that a field which a later SDK adds is not sent unseen. */
export function scrubEvent(event) {
  const { exception, message, tags, contexts, request } = event;
  return {
    ...pick(event, KEPT_FIELDS),
    message: message && scrubText(message),
    exception: exception && { values: exception.values?.map(scrubException) },
    tags: pick(tags, ['mosqueId']),
    contexts: { ...pick(contexts, KEPT_CONTEXTS), device: pick(contexts?.device, KEPT_DEVICE_FIELDS) },
    request: request && { headers: pick(request.headers, ['User-Agent']) },
  };
}
