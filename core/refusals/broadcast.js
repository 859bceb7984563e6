export const BROADCAST_REFUSALS = {
  hub_unreachable: [503, 'Hub unreachable'],
  checking: [503, 'Checking the hub…'],
  busy: [409, 'A broadcast is already running'],
  switching_mode: [409, 'The hub is switching mode'],
  unacknowledged_error: [409, 'Acknowledge the error first'],
  nothing_on_air: [409, 'Nothing is on air'],
  nothing_to_acknowledge: [409, 'There is no error to acknowledge'],
  not_your_broadcast: [403, 'Only the person who started it or an admin can stop this broadcast'],

  // Why a broadcast ended.
  stopped: [409, 'The broadcast was stopped'],
  time_limit: [409, 'The broadcast reached its limit of 90 minutes'],
  permission_withdrawn: [403, 'The permission to broadcast was withdrawn'],
  gave_way_to_adhan: [409, 'The broadcast ended for the adhan'],
  connect_timeout: [409, 'The broadcast did not start within 15 seconds'],
  hub_restarted: [409, 'The hub restarted during the broadcast'],
  hub_stalled: [409, 'The hub froze during the broadcast'],
  amplifier_failed: [409, 'The amplifier could not be switched on'],
  amplifier_in_use: [409, 'The amplifier stays on until the sound ends'],
  radio_not_unkeyed: [409, 'The radio did not confirm that it stopped transmitting. Check it now'],
};
