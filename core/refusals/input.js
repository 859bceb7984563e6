const TEXTS = {
  bad_email: 'Enter a valid e-mail address',
  password_required: 'Enter your password',
  bad_password: 'Use a password of 8 to 200 characters',
  bad_display_name: 'Enter your name, up to 60 characters',
  bad_mosque_name: "Enter the mosque's name, up to 80 characters",
  wrong_mosque_name: "This is not the mosque's name",
  bad_code: 'Enter the 8 characters of the code',
  bad_choice: 'Choose one of the listed options',
  bad_title: 'Enter a title of 1 to 80 characters',
  category_required: 'Choose a category',
  bad_seconds: 'Enter whole seconds',
  trim_order: 'The start must be before the end',
  trim_past_end: 'The end cannot be past the end of the recording',
  bad_latitude: 'Enter a latitude from -90 to 90',
  bad_longitude: 'Enter a longitude from -180 to 180',
  bad_timezone: 'Choose a time zone, such as Africa/Cairo',
  zone_does_not_fit:
    'This time zone does not fit these coordinates. Check both; west of Greenwich, the longitude is negative',
  bad_offset: 'Enter whole minutes from -30 to 30',
  recording_required: 'Choose a recording to play',
  bad_device_name: 'Enter a name of 1 to 40 characters',
  device_deleted: 'Someone has deleted this device in the meantime',
  bad_channel: 'Enter a channel from 1 to 16',
  bad_on_before: 'Enter whole minutes from 0 to 120',
  bad_off_after: 'Enter whole minutes from 0 to 180',
  empty_window: 'Set at least one minute before or after',
  bad_warm_up: 'Enter whole seconds from 0 to 10',
  prayer_twice: 'Each prayer can be listed only once',
};

export const INPUT_REFUSALS = Object.fromEntries(
  Object.entries(TEXTS).map(([code, text]) => [code, [400, text]]),
);
