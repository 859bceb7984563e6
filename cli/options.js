import { InvalidArgumentError, Option } from 'commander';
import { parseNumber } from '../core/typed.js';

/** A flag that its `MOSQUE_BROADCAST_*` variable can also set: `--lead-in` is `MOSQUE_BROADCAST_LEAD_IN`. */
export function flag(flags, description) {
  const option = new Option(flags, description);
  const variable = `MOSQUE_BROADCAST_${option.name().replaceAll('-', '_').toUpperCase()}`;
  // Commander takes any value of a switch's variable as yes, and an empty value as a value.
  const meansUnset = option.isBoolean() ? /^(0|false|no|off|)$/i : /^$/;
  if (meansUnset.test(process.env[variable]?.trim())) delete process.env[variable];
  return option.env(variable);
}

/** As a flag's value, takes away an installed setting. */
export const NONE = 'none';

// Not commander's own mandatory options, which the installer's subcommands would then need too.
export function requireFlags(options, names) {
  const missing = names.filter((name) => options[name] === undefined);
  if (missing.length > 0) throw new Error(`Also give ${missing.map((name) => `--${name}`).join(' and ')}`);
}

/** A parser for a flag's number. */
export function numberBetween(min, max, { whole = false } = {}) {
  return (text) => {
    const value = parseNumber(text);
    if (value >= min && value <= max && (!whole || Number.isInteger(value))) return value;
    throw new InvalidArgumentError(`Give a ${whole ? 'whole ' : ''}number from ${min} to ${max}.`);
  };
}

export const serverFlag = () => flag('--server <url>', "the server's address");
export const insecureFlag = () => flag('--insecure-http', 'allow plain HTTP to a server on another machine');
export const logLevelFlag = () =>
  flag('--log-level <level>', 'detail of the JSON log on standard error')
    .choices(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info');
