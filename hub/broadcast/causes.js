/** Ends that somebody chose, or that the rules ask for. Null is a recording's own end. */
const ORDINARY_ENDS = [
  null,
  'stopped',
  'time_limit',
  'nobody_spoke',
  'gave_way_to_adhan',
  'centre_unlinked',
  'not_due',
];
/** Failures of the way from the sender, which may come back. */
const BREAKS = ['sender_lost', 'sender_stalled', 'server_lost', 'link_too_slow'];

export const isFailure = (cause) => !ORDINARY_ENDS.includes(cause);
export const isBreak = (cause) => BREAKS.includes(cause);
