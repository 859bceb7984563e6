import { Refusal } from './refusal.js';
import { plainText } from './typed.js';

// React Native's URL class does not parse, so the address is matched by hand.
const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(\/[\w.~/-]*)?$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** The clean base URL for a typed address. Plain HTTP is refused beyond this machine unless allowed. */
export function serverUrl(address, { allowInsecure = false } = {}) {
  const match = ADDRESS.exec(plainText(address ?? ''));
  if (!match) throw new Refusal('bad_server_address');
  const [, typedScheme, typedHost, port = '', path = ''] = match;
  const host = typedHost.toLowerCase();
  const isLocal = LOOPBACK.test(host);
  const scheme = typedScheme?.toLowerCase() ?? (isLocal ? 'http' : 'https');
  if (scheme === 'http' && !isLocal && !allowInsecure) throw new Refusal('insecure_server');
  return `${scheme}://${host}${port}${path.replace(/\/+$/, '')}`;
}

export function socketUrl(baseUrl, path) {
  return baseUrl.replace(/^http/, 'ws') + path;
}
