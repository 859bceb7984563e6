// Who may do what. The app, the server and the hub all ask here.
// A member is `{ userId, role, perms }`, or null or undefined for a stranger.

/** Any one of the listed permissions allows the command. */
const COMMAND_PERMISSIONS = {
  goLive: ['live'],
  play: ['play'],
  soundTest: ['live', 'play'],
  stop: ['live', 'play'],
  acknowledge: ['live', 'play'],
  setMode: ['switchMode'],
  setDevice: ['automation'],
  putDayTable: ['automation'],
};

export const COMMANDS = Object.keys(COMMAND_PERMISSIONS);

export function isAdmin(member) {
  return member?.role === 'admin';
}

export function can(member, permission) {
  return isAdmin(member) || Boolean(member?.perms.includes(permission));
}

export function mayCommand(member, command) {
  return COMMAND_PERMISSIONS[command].some((permission) => can(member, permission));
}

export function mayStop(member, broadcast) {
  if (broadcast.kind === 'adhan') return can(member, 'play');
  return isAdmin(member) || member?.userId === broadcast.userId;
}

export function mayInvite(member, perms) {
  return can(member, 'manageUsers') && perms.every((permission) => can(member, permission));
}

/** Someone who manages users without being an admin can neither touch an admin nor add what they lack. */
export function mayChangeMember(member, target, { role, perms }) {
  if (isAdmin(member)) return true;
  const added = perms.filter((permission) => !target.perms.includes(permission));
  return !isAdmin(target) && role !== 'admin' && mayInvite(member, added);
}

/** Anyone may leave. */
export function mayRemoveMember(member, target) {
  return (
    member?.userId === target.userId || isAdmin(member) || (can(member, 'manageUsers') && !isAdmin(target))
  );
}
