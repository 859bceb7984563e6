export const LIVE_REFUSALS = {
  sender_lost: [409, "The connection to the broadcaster's phone was lost"],
  sender_stalled: [409, "No sound arrived from the broadcaster's phone for 10 seconds"],
  server_lost: [409, 'The hub lost its connection to the server'],
  link_too_slow: [409, 'The connection is too slow for live sound'],
  bad_frame: [400, 'The live sound was malformed'],
  too_many_frames: [429, 'The live sound was sent faster than real time'],
  hub_outdated: [409, 'This hub is too old for the server. Update this hub'],
  centre_failed: [409, "The centre's call could not go on"],
  server_too_slow: [503, 'The server was too slow to reach the hub in time. Nothing was done. Try again'],
  not_a_follower: [404, 'One of the chosen mosques does not follow this one'],
};
