import { randomUUID } from 'node:crypto';
import type { ErrorBody } from '../../src/api/generated';
import { buildPhoto } from '../factories/tags';
import type { FakeApiRecords } from './FakeApiRecords';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  /** The parsed JSON, or the fields of a multipart form. */
  body: ReturnType<typeof JSON.parse>;
  token: string | null;
}

export interface FakeError extends Partial<ErrorBody> {
  status: number;
}

/** Returns the response body, or undefined for status 204. `id` is the route's first parameter. */
export type FakeHandler = (request: FakeRequest, id: string) => unknown;

export class FakeErrorResponse extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor({ status, ...body }: FakeError) {
    super(`Status ${status}`);
    this.status = status;
    const code = body.fieldErrors ? 'validation_error' : 'error';
    this.body = { code, message: this.message, fieldErrors: {}, ...body };
  }
}

function throwError(status: number, code: string): never {
  throw new FakeErrorResponse({ status, code });
}

function getRecord<RecordT>(records: Map<string, RecordT>, id: string): RecordT {
  return records.get(id) ?? throwError(404, 'not_found');
}

function updateRecord<RecordT>(
  records: Map<string, RecordT>,
  id: string,
  values: Partial<RecordT>,
) {
  const record = { ...getRecord(records, id), ...values };
  records.set(id, record);
  return record;
}

export function buildPage(results: unknown[]) {
  return { results, nextCursor: null };
}

/** Returns handlers that store what they receive. They apply no validation or visibility rule. */
export function buildRoutes(records: FakeApiRecords): Record<string, FakeHandler> {
  const { lists, tags, users } = records;

  function getUser({ token }: FakeRequest) {
    return (
      users.get(records.userIdByToken.get(token ?? '') ?? '') ??
      throwError(401, 'not_authenticated')
    );
  }

  function findUser(email: string) {
    return [...users.values()].find(user => user.email === email);
  }

  function listOwnLists(request: FakeRequest) {
    return [...lists.values()].filter(list => list.ownerId === getUser(request).id);
  }

  return {
    'POST /auth/signup': ({ body: { password, ...values } }) =>
      records.createSession(records.addUser(values, password)),
    'POST /auth/login': ({ body }) => {
      const user = findUser(body.email);
      return user && records.passwordByUserId.get(user.id) === body.password
        ? records.createSession(user)
        : throwError(400, 'invalid_credentials');
    },
    'POST /auth/magic': ({ body }) => void records.emailByMagicToken.set(randomUUID(), body.email),
    'POST /auth/magic/verify': ({ body }) => {
      const email =
        records.emailByMagicToken.get(body.token) ?? throwError(400, 'magic_link_expired');
      return {
        ...records.createSession(findUser(email) ?? records.addUser({ email })),
        passwordPrompt: null,
      };
    },
    'POST /auth/logout': ({ token }) => void records.userIdByToken.delete(token ?? ''),
    'GET /health': () => ({ status: 'ok' }),

    'GET /me': getUser,
    'PATCH /me': request => updateRecord(users, getUser(request).id, request.body),
    'DELETE /me': request => void users.delete(getUser(request).id),

    'POST /photos': ({ body }) => buildPhoto({ id: body.id }),
    'DELETE /photos/:id': (_request, id) =>
      tags.forEach(tag =>
        updateRecord(tags, tag.id, { photos: tag.photos.filter(photo => photo.id !== id) }),
      ),
    'POST /tags': request => records.addTag(getUser(request), request.body),
    'GET /tags/:id': (_request, id) => getRecord(tags, id),
    'PATCH /tags/:id': ({ body: { photoIds, ...values } }, id) => {
      const photos = photoIds?.map((photoId: string) => buildPhoto({ id: photoId }));
      return updateRecord(tags, id, photos ? { ...values, photos } : values);
    },
    'DELETE /tags/:id': (_request, id) => records.deleteTag(id),
    'GET /tags': () => ({ ...buildPage([]), isTruncated: false }),
    'GET /tags/near': () => ({ ...buildPage([]), radiusMeters: 25_000 }),
    'GET /tags/feed': () => buildPage([]),
    'GET /tags/popular': () => buildPage([]),

    'GET /lists': request => {
      const { ownerId = getUser(request).id, ownerScope } = request.query;
      const isOtherOwners = ownerScope === 'friends' && !request.query.ownerId;
      return buildPage(
        [...lists.values()].filter(list => (list.ownerId !== ownerId) === isOtherOwners),
      );
    },
    'POST /lists': request => records.addList(getUser(request), request.body),
    'GET /lists/:id': (_request, id) => {
      const list = getRecord(lists, id);
      return { ...list, tags: list.tagIds.flatMap(tagId => tags.get(tagId) ?? []) };
    },
    'PATCH /lists/:id': ({ body }, id) => updateRecord(lists, id, body),
    'DELETE /lists/:id': (_request, id) => records.deleteList(id),

    'GET /saves': request => {
      const saves = listOwnLists(request).flatMap(
        ({ id: listId, ownerId: userId, tagIds, updatedAt }) =>
          tagIds.map(tagId => ({
            id: randomUUID(),
            userId,
            listId,
            tagId,
            savedAt: updatedAt,
            tag: tags.get(tagId),
          })),
      );
      return buildPage(saves.filter(({ tag, userId }) => tag && tag.ownerId !== userId));
    },
    'POST /saves': ({ body }) => {
      const list = getRecord(lists, body.listId);
      return records.setListTagIds(list, [...new Set([...list.tagIds, body.tagId])]);
    },
    'DELETE /saves': ({ query }) => {
      const list = getRecord(lists, query.listId);
      records.setListTagIds(
        list,
        list.tagIds.filter(tagId => tagId !== query.tagId),
      );
    },

    // Every pull returns all of the user's records, so a test can change the tables directly.
    'GET /sync': request => {
      const user = getUser(request);
      return {
        tags: [...tags.values()].filter(tag => tag.ownerId === user.id),
        lists: listOwnLists(request),
        deletedTagIds: records.deletedTagIds,
        deletedListIds: records.deletedListIds,
        user,
        nextCursor: '1',
        hasMore: false,
      };
    },
  };
}
