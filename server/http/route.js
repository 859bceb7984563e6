import { check } from '../../core/fields.js';
import { can, isAdmin } from '../../core/permissions.js';
import { Refusal } from '../../core/refusal.js';
import { findSession } from '../accounts/sessions.js';
import { findMember } from '../members/store.js';

const ID = /^[\w-]{1,64}$/;

export function bearerToken(request) {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Refuses unless `member` has `access`, which is `member`, `admin` or a permission. */
export function requireAccess(member, access) {
  if (!member) throw new Refusal('not_a_member');
  const isAllowed = access === 'member' || (access === 'admin' ? isAdmin(member) : can(member, access));
  if (!isAllowed) throw new Refusal('not_permitted');
  return member;
}

async function authenticate(request) {
  request.session = await findSession(request.server.db, bearerToken(request), request.server.now());
  if (!request.session) throw new Refusal('signed_out');
}

/**
 * Adds a route from one declaration, which also describes it in OpenAPI.
 *
 * - `access`: `public`; `user`, which sets `request.session`; or `member`, `admin` or a permission, which also set
 *   `request.member` for the mosque that `mosqueId(request)` names, by default the path's `:id`.
 * - `body`, `query`: yup schemas. The handler sees only clean values. `bodyLimit` allows a larger body.
 * - `rates`: names from limits.js.
 * - `summary` and `reply`, a name in replies.js, in brackets for a list. With no `reply` it answers 204.
 * - `form` (multipart) and `changes` (JSON): schemas for OpenAPI of a body that the handler checks itself.
 * - `handler(request, reply)`: returns the reply's body.
 */
export function route(app, declaration) {
  const { method, url, access, body, bodyLimit, changes, query, rates = [], handler } = declaration;
  const { mosqueId = (request) => request.params.id } = declaration;

  async function admit(request) {
    if (!Object.values(request.params).every((part) => ID.test(part))) throw new Refusal('not_found');
    if (query) request.query = check(query, request.query);
    if (access !== 'public' && access !== 'user') {
      const member = await findMember(app.db, await mosqueId(request), request.session.userId);
      request.member = requireAccess(member, access);
    }
    if (body) request.body = check(body, request.body);
    if (changes && !changes.required().isType(request.body)) throw new Refusal('malformed');
  }

  app.route({
    method,
    url,
    bodyLimit,
    config: { declaration },
    onRequest: access === 'public' ? [] : [authenticate],
    async handler(request, reply) {
      await admit(request);
      const result = await app.withinRates(rates, request, reply, () => handler(request, reply));
      // A handler that sends a file has answered already.
      return declaration.reply ? (result ?? reply) : reply.code(204).send();
    },
  });
}
