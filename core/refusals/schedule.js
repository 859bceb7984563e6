export const SCHEDULE_REFUSALS = {
  wrong_day_table: [409, "These prayer times do not match the mosque's settings"],
  download_failed: [409, 'The hub could not fetch the recording'],
  hub_disk_failed: [409, 'The hub could not write to its disk'],
  not_due: [409, "The adhan's time changed"],
  hub_not_ready: [409, 'The hub was off, or did not know the time'],
  clock_was_wrong: [409, "The hub's clock was fast, and the adhan was called before its time"],
  live_ran_over: [409, "A live broadcast lasted past the prayer's time"],
  adhan_already_playing: [409, 'An adhan was already playing'],
  called_live: [409, 'The adhan was called live'],
};
