export const LIVE_REFUSALS = {
  sender_lost: [409, "The connection to the broadcaster's phone was lost"],
  sender_stalled: [409, "No sound arrived from the broadcaster's phone for 10 seconds"],
  server_lost: [409, 'The hub lost its connection to the server'],
  link_too_slow: [409, 'The connection is too slow for live sound'],
  bad_frame: [400, 'The live sound was malformed'],
  too_many_frames: [429, 'The live sound was sent faster than real time'],
  hub_outdated: [409, 'This hub is too old for the server. Update this hub'],
};
