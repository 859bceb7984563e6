export const BROADCAST_REFUSALS = {
  hub_unreachable: [503, 'Hub unreachable'],
  checking: [503, 'Checking the hub…'],
  busy: [409, 'A broadcast is already running'],
  switching_mode: [409, 'The hub is switching mode'],
  unacknowledged_error: [409, 'Acknowledge the error first'],
  nothing_on_air: [409, 'Nothing is on air'],
  nothing_to_acknowledge: [409, 'There is no error to acknowledge'],
  another_error: [409, 'The hub has a newer error. Read it first'],
  not_your_broadcast: [
    403,
    'Only the person who started it, or someone who manages them, can stop this broadcast',
  ],
  cannot_continue: [409, 'The broadcast has ended, and cannot be continued'],
  command_id_reused: [409, 'This command id was already used for a different command'],
  not_your_centre: [403, 'This mosque does not follow that centre'],
  bad_volume: [400, 'Enter a volume from 0 to 100'],

  // Why a broadcast ended.
  stopped: [409, 'The broadcast was stopped'],
  time_limit: [409, 'The broadcast reached its limit of 90 minutes'],
  nobody_spoke: [409, 'The broadcast ended after 10 minutes without a voice'],
  centre_unlinked: [403, 'The mosque stopped following the centre'],
  permission_withdrawn: [403, 'The permission to broadcast was withdrawn'],
  gave_way_to_adhan: [409, 'The broadcast ended for the adhan'],
  connect_timeout: [409, 'The broadcast did not start within 15 seconds'],
  hub_restarted: [409, 'The hub lost power or restarted during the broadcast'],
  hub_stalled: [409, 'The hub froze during the broadcast'],
  amplifier_failed: [409, 'The amplifier could not be switched on'],
  amplifier_in_use: [409, 'The amplifier stays on until the sound ends'],

  // Warnings and troubles, which say what to do.
  nobody_speaking: [409, 'Nobody is speaking. Say a word or tap to stay on air'],
  radio_not_unkeyed: [409, 'The radio did not confirm that it stopped transmitting. Check it now'],
  config_refused: [409, 'The hub refused the latest settings, and goes by the earlier ones. Update the hub'],
  volume_off: [409, 'The volume is at 0, so the adhan will not be heard. Turn it up'],
};
