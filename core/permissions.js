// Who may do what. The app, the server and the hub all ask here.
// A member is `{ userId, role, perms }`, or null or undefined for a stranger.

/** Any one of the listed permissions allows the command. */
const COMMAND_PERMISSIONS = {
  goLive: ['live'],
  play: ['play'],
  soundTest: ['live', 'play'],
  stop: ['live', 'play', 'manageUsers'],
  acknowledge: ['live', 'play'],
  setMode: ['switchMode'],
  setVolume: ['switchMode', 'live', 'play'],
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

/** `command` is goLive or play. */
export function mayCallFollowers(member, command) {
  return mayCommand(member, command) && can(member, 'central');
}

/** The scheduled adhan and a centre's call have no starter in this mosque, so their `userId` is null. */
export function mayStop(member, { userId, userIsAdmin }) {
  if (!userId) return can(member, 'live') || can(member, 'play');
  return member?.userId === userId || isAdmin(member) || (can(member, 'manageUsers') && !userIsAdmin);
}

/** Without `switchMode`, only during one's own broadcast, and only where it sounds. */
export function maySetVolume(member, broadcast, output) {
  if (can(member, 'switchMode')) return true;
  const isOwn = Boolean(member) && broadcast?.userId === member.userId;
  return isOwn && (!output || broadcast.outputs.includes(output));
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
