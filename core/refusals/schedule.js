export const SCHEDULE_REFUSALS = {
  wrong_day_table: [409, "These prayer times do not match the mosque's settings"],
  download_failed: [409, 'The hub could not fetch the recording'],
  not_due: [409, "The adhan's time changed"],
  hub_not_ready: [409, 'The hub was off, or did not know the time'],
  clock_was_wrong: [409, "The hub's clock was fast, and the adhan was called before its time"],
  live_ran_over: [409, "A live broadcast lasted past the prayer's time"],
  adhan_already_playing: [409, 'An adhan was already playing'],
  called_live: [409, 'The adhan was called live'],
  hub_disk_failed: [409, "The hub's disk is full or failing. Free some space on it, or replace its card"],
  adhan_unrecorded: [409, "The hub's disk was failing, so it does not know whether this adhan sounded"],
  state_recovered: [
    409,
    "The hub found its %{file} damaged, and recovered what it could. Check the mode and the devices. If it happens again, replace the hub's card",
  ],
  recording_damaged: [
    409,
    "The hub's copy of “%{title}” is damaged. Keep the hub online so that it can fetch it again",
  ],
  hub_ffmpeg_missing: [
    409,
    'The hub has no ffmpeg, so it cannot play the adhan or any recording. On the hub, run: sudo apt install ffmpeg',
  ],
};
