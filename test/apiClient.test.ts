import { createApiClient, REQUEST_TIMEOUT_MS } from '../src/services/api/apiClient';
import { installInMemoryApi, SERVER_URL } from './support/inMemoryApi';
import { captureError, rejectOnAbort } from './support/promises';

beforeEach(() => jest.useFakeTimers());

describe('calls', () => {
  const api = createApiClient({ serverUrl: SERVER_URL });

  it('time out at 15 seconds', async () => {
    global.fetch = (_request, { signal }) => rejectOnAbort(signal);
    const outcome = captureError(api.GET('/me'));

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await outcome).toMatchObject({ code: 'UNREACHABLE' });
  });

  it.each([200, 403, 502])(
    'treat a captive portal or proxy page with status %i as unreachable',
    async status => {
      installInMemoryApi({
        'GET /me': () =>
          new Response('<html></html>', { status, headers: { 'content-type': 'text/html' } }),
      });

      await expect(api.GET('/me')).rejects.toMatchObject({
        code: 'UNREACHABLE',
        status: undefined,
      });
    },
  );
});
