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
  timetable_too_large: [
    413,
    'A timetable can be up to 1 MB and two years long. Copy only its rows into a new file',
  ],
  timetable_unreadable: [
    400,
    'No rows with five prayer times were found. Use a CSV (UTF-8) or xlsx file with one day to a row',
  ],
  timetable_no_dates: [400, 'No dates were found. Give each row its day and month, such as 2027-03-26'],
  timetable_bad_date: [400, 'Row %{row} has no date that can be read'],
  timetable_unclear_date: [
    400,
    'The date in row %{row} can be read in two ways. Write the dates like 2027-03-26',
  ],
  timetable_date_twice: [400, '%{date} comes again in row %{row}, with other times'],
  timetable_unclear_column: [
    400,
    'It is not clear which column is %{prayers}. Choose it, or write “%{prayers}” above that column alone',
  ],
  timetable_bad_time: [400, 'Row %{row} has no time in column %{column}, but “%{text}”'],
  timetable_wrong_place: [
    400,
    "This timetable's Maghrib is far from sunset at the mosque. Check its dates, and the mosque's location and time zone",
  ],
  timetable_over: [
    400,
    'This timetable ended on %{date}. To use it every year, leave the year out of its dates',
  ],
};
