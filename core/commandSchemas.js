// The arguments of each hub command: the body of its route, checked by the server and again by the hub.
import { lazy, object } from 'yup';
import { choice, flag, id, list, text, whole } from './fields.js';
import { DAY_TABLE_DAYS, MODES, PRAYERS, RELAY_CHANNELS } from './records.js';

const instant = text('malformed').matches(/^\d{4}-\d\d-\d\dT[\d:.]{8,12}Z$/, 'malformed');
const day = object({
  date: text('malformed').matches(/^\d{4}-\d\d-\d\d$/, 'malformed'),
  ...Object.fromEntries([...PRAYERS, 'sunrise'].map((name) => [name, instant])),
});

const MAX_CHOSEN_FOLLOWERS = 10_000;

export const OUTPUTS = ['speaker', 'radio'];

/** The followers that a call goes to. Absent, it is for this mosque alone. */
const to = lazy((sent) =>
  Array.isArray(sent) ? list(id(), MAX_CHOSEN_FOLLOWERS) : choice(['all']).optional(),
);
/** The prayer whose adhan this broadcast is. */
const skipAdhan = choice(PRAYERS).nullable().default(null);
/** The `at` of the error that the user saw. Absent, any error is acknowledged. */
const errorAt = instant.notRequired();

export const COMMAND_SCHEMAS = {
  play: object({ recordingId: id(), to, skipAdhan }),
  soundTest: object({}),
  stop: object({ broadcastId: id().optional(), skipAdhan: flag().default(false) }),
  acknowledge: object({ errorAt }),
  setMode: object({ mode: choice(MODES) }),
  setVolume: object({ output: choice(OUTPUTS), percent: whole('bad_volume', 0, 100) }),
  setDevice: object({ channel: whole('bad_channel', 1, RELAY_CHANNELS), on: flag() }),
  putDayTable: object({ revision: whole('malformed', 0, 2 ** 31 - 1), days: list(day, DAY_TABLE_DAYS) }),
};

/** Each command is `POST /mosques/:id/hub/<route>`. goLive comes from the live socket, and core/protocol/ declares it. */
export const COMMAND_ROUTES = {
  play: 'play',
  soundTest: 'test',
  stop: 'stop',
  acknowledge: 'acknowledge',
  setMode: 'mode',
  setVolume: 'volume',
  setDevice: 'device',
  putDayTable: 'day-table',
};
