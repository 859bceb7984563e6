// The arguments of each hub command: the body of its route, checked by the server and again by the hub.
import { object } from 'yup';
import { choice, flag, id, list, text, whole } from './fields.js';
import { DAY_TABLE_DAYS, MODES, PRAYERS, RELAY_CHANNELS } from './records.js';

const instant = text('malformed').matches(/^\d{4}-\d\d-\d\dT[\d:.]{8,12}Z$/, 'malformed');
const day = object({
  date: text('malformed').matches(/^\d{4}-\d\d-\d\d$/, 'malformed'),
  ...Object.fromEntries([...PRAYERS, 'sunrise'].map((name) => [name, instant])),
});

export const COMMAND_SCHEMAS = {
  goLive: object({ acknowledge: flag().default(false) }),
  play: object({ recordingId: id() }),
  soundTest: object({}),
  stop: object({ broadcastId: id().optional(), skipAdhan: flag().default(false) }),
  acknowledge: object({}),
  setMode: object({ mode: choice(MODES) }),
  setDevice: object({ channel: whole('bad_channel', 1, RELAY_CHANNELS), on: flag() }),
  putDayTable: object({ revision: whole('malformed', 0, 2 ** 31 - 1), days: list(day, DAY_TABLE_DAYS) }),
};

/** Each command is `POST /mosques/:id/hub/<route>`, except goLive, which opens the live socket. */
export const COMMAND_ROUTES = {
  play: 'play',
  soundTest: 'test',
  stop: 'stop',
  acknowledge: 'acknowledge',
  setMode: 'mode',
  setDevice: 'device',
  putDayTable: 'day-table',
};
