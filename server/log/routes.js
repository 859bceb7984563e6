import { object } from 'yup';
import { text, whole } from '../../core/fields.js';
import { route } from '../http/route.js';
import { readLogPage } from './store.js';

const pageSchema = object({
  cursor: text('malformed')
    .matches(/^\d{1,15}_\d{1,15}$/, 'malformed')
    .optional(),
  limit: whole('malformed', 1, 200).default(50),
});

export async function logRoutes(app) {
  route(app, {
    method: 'GET',
    url: '/mosques/:id/log',
    summary: 'Read a page of the activity log, newest first. Pass its `next` as `cursor` for the one after',
    access: 'member',
    query: pageSchema,
    reply: 'LogPage',
    handler: ({ member, query }) => readLogPage(app.db, member.mosqueId, query),
  });
}
