import { mkdir } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import { object } from 'yup';
import { check, id } from '../../core/fields.js';
import { MAX_RECORDING_SEC } from '../../core/records.js';
import { recordingDetailsSchema, recordingSchema } from '../../core/schemas.js';
import { requireAccess, route } from '../http/route.js';
import { changeMosque } from '../members/changeMosque.js';
import { findMember } from '../members/store.js';
import * as library from './library.js';
import { sweepLooseFiles } from './looseFiles.js';
import { startMeasuring } from './measuring.js';
import { sendRecordingFile } from './sendFile.js';
import { listRecordings, toHubRecording } from './store.js';
import { createUploads, FORM_LIMITS } from './uploads.js';

const SWEEP_EVERY_MS = 10 * 60_000;

const mosqueSchema = object({ mosqueId: id() });
/** Until the audio is read, its length can only be taken to be the longest allowed. */
const detailsSchema = recordingSchema(MAX_RECORDING_SEC);
const namesIn = (fields) => check(recordingDetailsSchema.partial(), fields);
const trimIn = (fields, { durationSec }) =>
  check(recordingSchema(durationSec).omit(['title', 'category']), fields);

async function keepFolderSwept(app, folder) {
  const sweep = (dueMs) =>
    sweepLooseFiles(app.db, folder, dueMs).catch((error) => app.log.warn({ err: error }, 'A sweep failed'));
  await mkdir(folder, { recursive: true, mode: 0o700 });
  // A lone server knows that the uploads it finds were cut off. One of several must leave the others' to run.
  await sweep(app.redis ? app.now() : Number.MAX_SAFE_INTEGER);
  const timer = setInterval(() => sweep(app.now()), SWEEP_EVERY_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}

export async function recordingRoutes(app) {
  const { db, limits } = app;
  const folder = app.recordingsDir;
  await keepFolderSwept(app, folder);
  await app.register(multipart, { limits: FORM_LIMITS, throwFileSizeLimit: false });
  const uploads = createUploads(app, folder);
  const measure = startMeasuring(app);

  const mosqueOfRecording = async ({ params }) => (await library.requireRecording(db, params.id)).mosqueId;

  /** The audio with the trim in `fields`, or else whole, and with how that part sounds. */
  async function trim(audio, fields) {
    const trimmed = { ...audio, ...trimIn(fields, audio) };
    return { ...trimmed, ...(await measure(trimmed)) };
  }

  async function readUpload(fields, audio) {
    return { names: namesIn(fields), audio: await trim(audio, fields), limits, nowMs: app.now() };
  }

  /** Fields come in any order. Those that come before the file spare the sender a wasted upload. */
  async function admitNewRecording(request, fields, isWholeForm) {
    if (!isWholeForm && !fields.mosqueId) return;
    const { mosqueId } = check(mosqueSchema, fields);
    request.member = requireAccess(await findMember(db, mosqueId, request.session.userId), 'editRecordings');
    await library.requireRoom(db, mosqueId, { added: 1, addedBytes: 1 }, limits);
    if (isWholeForm || (fields.title && fields.category)) check(detailsSchema, fields);
  }

  route(app, {
    method: 'GET',
    url: '/recordings',
    summary: "List a mosque's recordings, newest first",
    access: 'member',
    mosqueId: ({ query }) => query.mosqueId,
    query: mosqueSchema,
    reply: ['Recording'],
    handler: ({ member }) => listRecordings(db, member.mosqueId),
  });

  route(app, {
    method: 'POST',
    url: '/recordings',
    summary: 'Upload a recording to a mosque where the caller holds editRecordings',
    access: 'user',
    rates: ['change'],
    form: mosqueSchema.concat(detailsSchema),
    reply: 'Recording',
    async handler(request) {
      const recording = await uploads.receive(request, {
        precheck: (fields, isWholeForm) => admitNewRecording(request, fields, isWholeForm),
        read: readUpload,
        save(upload) {
          const add = (trx, member) => library.addRecording(trx, member, upload);
          return changeMosque(request, add, { access: 'editRecordings' });
        },
      });
      await app.hubs.prefetch(recording.mosqueId, toHubRecording(recording));
      return recording;
    },
  });

  route(app, {
    method: 'PUT',
    url: '/recordings/:id',
    summary: 'Edit the title, category or trim. A field that is left out keeps its value',
    access: 'editRecordings',
    mosqueId: mosqueOfRecording,
    rates: ['change'],
    changes: detailsSchema.partial(),
    reply: 'Recording',
    async handler(request) {
      const { params, body } = request;
      const current = await library.requireRecording(db, params.id);
      const [names, wanted] = [namesIn(body), trimIn({ ...current, ...body }, current)];
      const isRetrimmed = Object.entries(wanted).some(([end, seconds]) => seconds !== current[end]);
      const trimmed = isRetrimmed && (await trim(current, wanted));
      const recording = await changeMosque(request, (trx) =>
        library.editRecording(trx, params.id, { names, trimmed, nowMs: app.now() }),
      );
      await app.hubs.pushConfig(recording.mosqueId);
      return recording;
    },
  });

  route(app, {
    method: 'DELETE',
    url: '/recordings/:id',
    summary: 'Delete a recording, unless an automatic adhan plays it',
    access: 'editRecordings',
    mosqueId: mosqueOfRecording,
    rates: ['change'],
    async handler(request) {
      const { fileKey, mosqueId } = await changeMosque(request, (trx) =>
        library.deleteRecording(trx, request.params.id),
      );
      await app.hubs.pushConfig(mosqueId);
      await uploads.discard(fileKey);
    },
  });

  route(app, {
    method: 'GET',
    url: '/recordings/:id/file',
    summary: 'Read the audio as it was uploaded, or a Range of it',
    access: 'member',
    mosqueId: mosqueOfRecording,
    reply: 'Audio',
    handler: async ({ params }, reply) =>
      sendRecordingFile(reply, await library.requireRecording(db, params.id)),
  });

  route(app, {
    method: 'PUT',
    url: '/recordings/:id/file',
    summary: 'Replace the audio and reset the trim. If this fails, the old audio stays',
    access: 'editRecordings',
    mosqueId: mosqueOfRecording,
    rates: ['change'],
    form: detailsSchema.partial(),
    reply: 'Recording',
    async handler(request) {
      const { old, recording } = await uploads.receive(request, {
        read: readUpload,
        save: (upload) =>
          changeMosque(request, (trx) => library.replaceAudio(trx, request.params.id, upload)),
      });
      await app.hubs.pushConfig(recording.mosqueId);
      await app.hubs.prefetch(recording.mosqueId, toHubRecording(recording));
      await uploads.discard(old.fileKey);
      return recording;
    },
  });
}
