export const TIMETABLE_REFUSALS = {
  no_location: [400, "The mosque's location is not set"],
  no_prayer_times: [
    400,
    'This place has polar day or night on %{date}, so it has no prayer times of its own',
  ],
  zone_far_from_location: [400, 'The time zone is half a day away from this location. Check both'],
  bad_friday_time: [400, 'Give a time from 10:00 to 16:59, such as 13:15'],
  timetable_out_of_order: [400, 'The times of %{date} (row %{row}) are out of order'],
  timetable_late_fajr: [400, 'Fajr on %{date} (row %{row}) is after sunrise'],
  timetable_early_maghrib: [400, 'Maghrib on %{date} (row %{row}) is before sunset'],
};
