import api from './api.json';
import broadcast from './broadcast.json';
import hardware from './hardware.json';
import input from './input.json';
import live from './live.json';
import schedule from './schedule.json';
import sender from './sender.json';
import sound from './sound.json';
import timetable from './timetable.json';

/** One file for each of core/refusals/. */
export default {
  ...api,
  ...broadcast,
  ...hardware,
  ...input,
  ...live,
  ...schedule,
  ...sender,
  ...sound,
  ...timetable,
};
