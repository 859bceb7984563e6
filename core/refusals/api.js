export const API_REFUSALS = {
  internal: [500, 'Something went wrong. Try again'],
  no_connection: [503, 'No connection'],
  bad_server_address: [400, 'Enter the server address, such as https://mosque.example.org'],
  insecure_server: [400, 'This server address is not encrypted. Use one that starts with https://'],
  not_a_server: [502, 'That address did not answer as a Mosque Broadcast server'],
  malformed: [400, 'The request is malformed'],
  wrong_version: [400, 'This version cannot talk to the server. Update it'],
  too_large: [413, 'The request is too large'],
  rate_limited: [429, 'Too many attempts. Wait a few minutes and try again'],
  server_busy: [503, 'The server is full. Try again later'],
  disk_full: [507, "The server's disk is full. Tell its operator"],
  not_found: [404, 'Not found'],

  signed_out: [401, 'Sign in again'],
  wrong_password: [401, 'Wrong e-mail or password'],
  email_taken: [409, 'This e-mail already has an account'],
  wrong_reset_code: [400, 'This reset code is wrong, used or expired'],

  not_a_member: [403, 'You are not a member of this mosque'],
  not_permitted: [403, 'You do not have permission to do this'],
  wrong_pairing_code: [400, 'This pairing code is wrong, used or expired'],
  wrong_invite_code: [400, 'This invite code is wrong, used or expired'],
  already_a_member: [409, 'You are already a member of this mosque'],
  last_admin: [409, 'The last admin cannot be removed or demoted'],
  stale_revision: [409, 'Someone else changed these settings in the meantime'],
  channel_taken: [409, 'Another device already uses this channel'],

  file_too_large: [413, 'The file is larger than 100 MB'],
  file_too_long: [413, 'The recording is longer than 3 hours'],
  file_not_audio: [415, 'The file is not mp3, m4a or wav audio'],
  // `prayers` is for the English text; `prayerKeys` lists the same prayers for translation.
  recording_in_use: [409, 'This recording is scheduled for %{prayers}'],
};
