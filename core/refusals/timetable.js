export const TIMETABLE_REFUSALS = {
  no_location: [400, "The mosque's location is not set"],
  no_prayer_times: [
    400,
    'This place has polar day or night on %{date}, so it has no prayer times of its own',
  ],
  zone_far_from_location: [400, 'The time zone is half a day away from this location. Check both'],
};
