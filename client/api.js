import { Refusal } from '../core/refusal.js';
import { serverUrl } from '../core/serverAddress.js';

export const CALL_TIMEOUT_MS = 15_000;

/** Joins path parts, so that an id stays one part whatever it holds. */
export const path = (...parts) => parts.map((part) => `/${encodeURIComponent(part)}`).join('');

function query(values) {
  const pairs = Object.entries(values).filter(([, value]) => value != null);
  return `?${pairs.map(([key, value]) => `${key}=${encodeURIComponent(value)}`).join('&')}`;
}

/**
 * The server's HTTP API. Every call resolves to the reply's JSON or rejects with a Refusal.
 * `onSignedOut` runs when the server no longer accepts the token.
 */
export function createApi({ server, token, allowInsecure, onSignedOut }) {
  const baseUrl = serverUrl(server, { allowInsecure });
  const headers = token ? { Authorization: `Bearer ${token}` } : {};

  function refusalFrom(body) {
    const refusal = Refusal.fromJSON(body);
    if (refusal.code === 'signed_out') onSignedOut?.();
    return refusal;
  }

  /** Also reads the replies to uploads, which need a transport that reports progress. */
  function readReply(status, text) {
    if (status === 204) return null;
    let body;
    try {
      body = JSON.parse(text);
    } catch {
      // A proxy answers in HTML when the server behind it is down, or a body is over its own limit.
      if (status === 413) throw new Refusal('too_large');
      throw new Refusal(status >= 500 ? 'no_connection' : 'not_a_server');
    }
    if (status < 400) return body;
    throw typeof body?.code === 'string' ? refusalFrom(body) : new Refusal('not_a_server');
  }

  async function call(method, route, body) {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), CALL_TIMEOUT_MS);
    let status, text;
    try {
      const response = await fetch(baseUrl + route, {
        method,
        headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
        body: body && JSON.stringify(body),
        signal: timeout.signal,
      });
      [status, text] = [response.status, await response.text()];
    } catch (cause) {
      throw Object.assign(new Refusal('no_connection'), { cause });
    } finally {
      clearTimeout(timer);
    }
    return readReply(status, text);
  }

  return {
    baseUrl,
    token,
    headers,
    call,
    readReply,
    refusalFrom,

    /** Rejects unless the address is that of a Mosque Broadcast server. */
    async checkServer() {
      const health = await call('GET', '/health').catch((refusal) => {
        if (['no_connection', 'unhealthy'].includes(refusal.code)) throw refusal;
      });
      if (!health?.protocolVersion) throw new Refusal('not_a_server');
    },

    register: (account) => call('POST', '/auth/register', account),
    login: (credentials) => call('POST', '/auth/login', credentials),
    logout: () => call('POST', '/auth/logout', {}),
    requestReset: (email) => call('POST', '/auth/reset', { email }),
    confirmReset: (reset) => call('POST', '/auth/reset/confirm', reset),
    renameAccount: (displayName) => call('PUT', '/account', { displayName }),
    changePassword: (passwords) => call('PUT', '/account/password', passwords),
    deleteAccount: (password) => call('POST', '/account/delete', { password }),

    listMosques: () => call('GET', '/mosques'),
    getMosque: (mosqueId) => call('GET', path('mosques', mosqueId)),
    addMosque: (mosque) => call('POST', '/mosques', mosque),
    renameMosque: (mosqueId, name) => call('PUT', path('mosques', mosqueId), { name }),
    deleteMosque: (mosqueId) => call('DELETE', path('mosques', mosqueId)),
    replaceHub: (mosqueId, pairingCode) => call('PUT', path('mosques', mosqueId, 'hub'), { pairingCode }),
    saveSettings: (mosqueId, settings) => call('PUT', path('mosques', mosqueId, 'settings'), settings),
    saveSound: (mosqueId, sound) => call('PUT', path('mosques', mosqueId, 'sound'), sound),
    setMailAlerts: (mosqueId, on) => call('PUT', path('mosques', mosqueId, 'mail-alerts'), { on }),

    createFollowCode: (mosqueId) => call('POST', path('mosques', mosqueId, 'follow-code'), {}),
    withdrawFollowCode: (mosqueId) => call('DELETE', path('mosques', mosqueId, 'follow-code')),
    previewCentre: (mosqueId, code) => call('POST', path('mosques', mosqueId, 'centre', 'preview'), { code }),
    followCentre: (mosqueId, code) => call('PUT', path('mosques', mosqueId, 'centre'), { code }),
    leaveCentre: (mosqueId) => call('DELETE', path('mosques', mosqueId, 'centre')),
    listFollowers: (mosqueId) => call('GET', path('mosques', mosqueId, 'followers')),
    removeFollower: (mosqueId, id) => call('DELETE', path('mosques', mosqueId, 'followers', id)),
    getCall: (mosqueId, broadcastId) => call('GET', path('mosques', mosqueId, 'calls', broadcastId)),

    createInvite: (mosqueId, perms) => call('POST', '/invites', { mosqueId, perms }),
    redeemInvite: (code) => call('POST', '/invites/redeem', { code }),
    listInvites: (mosqueId) => call('GET', path('mosques', mosqueId, 'invites')),
    withdrawInvite: (mosqueId, id) => call('DELETE', path('mosques', mosqueId, 'invites', id)),
    listMembers: (mosqueId) => call('GET', path('mosques', mosqueId, 'members')),
    saveMember: (mosqueId, member) => call('PUT', path('mosques', mosqueId, 'members'), member),
    changeMember: (mosqueId, userId, change) =>
      call('PATCH', path('mosques', mosqueId, 'members', userId), change),
    removeMember: (mosqueId, userId) => call('DELETE', path('mosques', mosqueId, 'members', userId)),

    listRecordings: (mosqueId) => call('GET', `/recordings${query({ mosqueId })}`),
    saveRecording: (recordingId, details) => call('PUT', path('recordings', recordingId), details),
    deleteRecording: (recordingId) => call('DELETE', path('recordings', recordingId)),
    recordingFileUrl: (recordingId) => baseUrl + path('recordings', recordingId, 'file'),

    listDevices: (mosqueId) => call('GET', path('mosques', mosqueId, 'devices')),
    saveDevice: (mosqueId, device) => call('PUT', path('mosques', mosqueId, 'devices', device.id), device),
    deleteDevice: (mosqueId, deviceId) => call('DELETE', path('mosques', mosqueId, 'devices', deviceId)),

    getLog: (mosqueId, cursor) => call('GET', path('mosques', mosqueId, 'log') + query({ cursor })),
  };
}
