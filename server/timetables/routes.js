import pLimit from 'p-limit';
import { object, string } from 'yup';
import { whole } from '../../core/fields.js';
import { mosqueDate } from '../../core/prayerTimes.js';
import { PRAYERS } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';
import { MAX_TIMETABLE_BYTES } from '../../core/timetable.js';
import { route } from '../http/route.js';
import { changeMosque } from '../members/changeMosque.js';
import { readMosque, readSettings, updateMosque } from '../mosques/store.js';
import { readTimetable } from './read.js';

const READERS_AT_ONCE = 2;
const MAX_WAITING_FILES = 10;

const columnIndex = whole('malformed', 0, 1000).optional();
const importing = {
  access: 'automation',
  rates: ['timetable'],
  // Room for base64, or for the escapes of pasted text.
  bodyLimit: 2 * MAX_TIMETABLE_BYTES,
  body: object({
    file: string().typeError('malformed'),
    text: string().typeError('malformed'),
    columns: object(Object.fromEntries(PRAYERS.map((prayer) => [prayer, columnIndex]))),
  }),
};

export async function timetableRoutes(app) {
  const inTurn = pLimit(READERS_AT_ONCE);

  async function read({ body: { file, text = '', columns }, member }) {
    const { settings } = await readSettings(app.db, member.mosqueId);
    if (settings.lat === null) throw new Refusal('no_location');
    const bytes = file ? Buffer.from(file, 'base64') : Buffer.from(text);
    if (bytes.length === 0) throw new Refusal('timetable_unreadable');
    if (inTurn.pendingCount >= MAX_WAITING_FILES) throw new Refusal('server_busy');
    const today = mosqueDate(settings.timezone, app.now());
    const result = await inTurn(() => readTimetable(bytes, { settings, today, wanted: columns }));
    if (!result.isYearly && result.lastDate < today)
      throw new Refusal('timetable_over', { date: result.lastDate });
    return result;
  }

  async function save(request, timetable) {
    await changeMosque(request, (trx, { mosqueId }) =>
      updateMosque(trx, mosqueId, (row) => ({
        timetable: timetable && JSON.stringify(timetable),
        revision: row('revision', '+', 1),
      })),
    );
    await app.hubs.pushConfig(request.member.mosqueId);
    return readMosque(app, request.member);
  }

  route(app, {
    ...importing,
    method: 'POST',
    url: '/mosques/:id/timetable/preview',
    summary: 'Show how a timetable would be read: a CSV or xlsx `file` in base64, or pasted `text`',
    reply: 'TimetablePreview',
    async handler(request) {
      const { timetable, ...preview } = await read(request);
      return preview;
    },
  });

  route(app, {
    ...importing,
    method: 'PUT',
    url: '/mosques/:id/timetable',
    summary: "Replace the mosque's timetable. `columns` changes the preview's choice for any prayer",
    reply: 'Mosque',
    handler: async (request) => save(request, (await read(request)).timetable),
  });

  route(app, {
    method: 'DELETE',
    url: '/mosques/:id/timetable',
    summary: 'Remove the timetable, and go by the calculation again',
    access: 'automation',
    rates: ['change'],
    reply: 'Mosque',
    handler: (request) => save(request, null),
  });
}
