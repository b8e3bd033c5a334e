import { AxiosError } from 'axios';
import { createApiClient } from '../../src/api/apiClient';
import { toApiError } from '../../src/api/apiErrors';
import { deleteTag, getTag } from '../../src/api/generated';

const CAPTIVE_PORTAL_PAGE = '<html>Accept the terms to use this network</html>';

function createClientWithResponse(status, data) {
  return createApiClient({
    serverUrl: 'https://pinfolio.test',
    async adapter(config) {
      const response = { config, data, headers: {}, status, statusText: '' };
      if (status >= 400) {
        throw new AxiosError('Request failed', undefined, config, null, response);
      }
      return response;
    },
  });
}

test.each([200, 401, 403, 511])(
  "a captive portal's page with status %i means unreachable",
  async status => {
    const client = createClientWithResponse(status, CAPTIVE_PORTAL_PAGE);

    const error = await deleteTag({ client, path: { tagId: '1' } }).catch(toApiError);

    expect(error).toMatchObject({ kind: 'unreachable' });
  },
);

test('JSON that fails the response schema means unreachable', async () => {
  const client = createClientWithResponse(200, '{"isLoginRequired": true}');

  const error = await getTag({ client, path: { tagId: '1' } }).catch(toApiError);

  expect(error).toMatchObject({ kind: 'unreachable' });
});

test('a refusal keeps its code and field errors', async () => {
  const fieldErrors = { title: [{ code: 'max_length', message: 'Too long.' }] };
  const body = JSON.stringify({ code: 'validation_error', message: '', fieldErrors });
  const client = createClientWithResponse(400, body);

  const error = await getTag({ client, path: { tagId: '1' } }).catch(toApiError);

  expect(error).toEqual({ kind: 'refused', code: 'validation_error', fieldErrors });
});

test('an ApiError keeps its values', () => {
  const error = { kind: 'notFound', code: 'not_found', fieldErrors: {} };

  expect(toApiError(error)).toEqual(error);
});

test('an error that no request caused is unexpected', () => {
  expect(toApiError(new Error('The disk is full')).kind).toBe('unexpected');
});
