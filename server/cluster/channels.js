export const EVERY_SERVER = 'servers';

export const serverChannel = (serverId) => `server:${serverId}`;

/** The server that holds a hub's link listens here, so nobody listening means that the hub is offline. */
export const hubChannel = (hubId) => `hub:${hubId}`;
