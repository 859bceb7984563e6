import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import fastifyPlugin from 'fastify-plugin';
import { PROTOCOL_VERSION } from '../../core/protocol/sockets.js';
import { listOf, REPLIES } from './replies.js';
import { route } from './route.js';

const BINARY = { type: 'string', format: 'binary' };

const ACCESS_TEXTS = {
  public: 'Needs no account.',
  user: 'Needs a signed-in account.',
  member: 'Needs a member of the mosque.',
  admin: 'Needs an admin of the mosque.',
};

/** yup calls a field with a default required, though a request may leave it out. */
function withDefaultsOptional(schema) {
  if (schema.items) return { ...schema, items: withDefaultsOptional(schema.items) };
  if (!schema.properties) return schema;
  const properties = Object.entries(schema.properties);
  const required = schema.required?.filter((name) => schema.properties[name].default === undefined) ?? [];
  return {
    type: 'object',
    ...(required.length > 0 && { required }),
    properties: Object.fromEntries(properties.map(([name, field]) => [name, withDefaultsOptional(field)])),
  };
}

const fromYup = (schema) => withDefaultsOptional(convertSchema(schema));

/** The defaults of a recording's fields depend on the recording, so none is shown. */
function recordingFields(schema) {
  const described = fromYup(schema);
  for (const field of Object.values(described.properties)) delete field.default;
  return described;
}

function describeBody({ body, changes, form }) {
  if (body) return { body: fromYup(body) };
  if (changes) return { body: recordingFields(changes) };
  if (!form) return {};
  const { required = [], properties } = recordingFields(form);
  return {
    consumes: ['multipart/form-data'],
    body: { type: 'object', required: [...required, 'file'], properties: { ...properties, file: BINARY } },
  };
}

function describeReply(reply) {
  if (!reply) return { 204: { description: 'Done', type: 'null' } };
  if (reply === 'Audio')
    return { 200: { description: 'The audio', content: { 'audio/*': { schema: BINARY } } } };
  if (Array.isArray(reply))
    return { 200: { description: `${reply[0]} list`, ...listOf({ $ref: `${reply[0]}#` }) } };
  return { 200: { description: reply, $ref: `${reply}#` } };
}

function describeRoute(declaration) {
  const { url, summary, access, query, reply } = declaration;
  return {
    summary,
    description: ACCESS_TEXTS[access] ?? `Needs the ${access} permission.`,
    tags: [url.split('/')[1]],
    security: access === 'public' && reply !== 'Audio' ? [] : [{ bearer: [] }],
    ...(query && { querystring: fromYup(query) }),
    ...describeBody(declaration),
    response: { ...describeReply(reply), default: { description: 'A refusal', $ref: 'Error#' } },
  };
}

/** Serves a description of every route that is added after it. */
export const openApi = fastifyPlugin(async (app) => {
  for (const [name, schema] of Object.entries(REPLIES)) app.addSchema({ $id: name, ...schema });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Mosque Broadcast API', version: String(PROTOCOL_VERSION) },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: (schema) => schema.$id },
    transform({ url, route: { config } }) {
      return { url, schema: config?.declaration ? describeRoute(config.declaration) : { hide: true } };
    },
  });

  route(app, {
    method: 'GET',
    url: '/openapi.json',
    summary: 'This description',
    access: 'public',
    reply: 'OpenApi',
    handler: () => app.swagger(),
  });
});
