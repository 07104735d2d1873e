import { LOCATION_TIMEOUT_MS, readLocation } from '../src/services/readLocation';

describe('readLocation', () => {
  afterEach(() => jest.useRealTimers());

  it('times out if the permission prompt is never answered', async () => {
    jest.useFakeTimers();
    const location = readLocation({ getLocation: () => new Promise(() => {}) });

    jest.advanceTimersByTime(LOCATION_TIMEOUT_MS);

    expect(await location).toEqual({ status: 'unavailable' });
  });

  it('reports a failure of the adapter as unavailable', async () => {
    const getFailingLocation = () => Promise.reject(new Error('No current activity'));

    expect(await readLocation({ getLocation: getFailingLocation })).toEqual({
      status: 'unavailable',
    });
  });
});
