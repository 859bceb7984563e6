import { path } from './api.js';

/** One mosque's imported timetable. A `source` is `{ file }` in base64 or `{ text }`, with any chosen `columns`. */
export function createTimetableClient(api, mosqueId) {
  const route = path('mosques', mosqueId, 'timetable');
  return {
    preview: (source) => api.call('POST', `${route}/preview`, source),
    save: (source) => api.call('PUT', route, source),
    remove: () => api.call('DELETE', route),
  };
}
