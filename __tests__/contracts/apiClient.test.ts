import {createApiClient} from '@zuckerl/contracts';

function callWithTransportError(error: object): Promise<unknown> {
  return createApiClient(() => Promise.reject(error)).call('listCities', {});
}

describe('createApiClient', () => {
  it("returns the response's data", async () => {
    const data = {items: [], nextCursor: null};

    await expect(
      createApiClient(() => Promise.resolve({data})).call('listCities', {}),
    ).resolves.toBe(data);
  });

  it('omits undefined fields from the request', async () => {
    const sendRequest = jest.fn().mockResolvedValue({data: {}});

    await createApiClient(sendRequest).call('listOffers', {
      cityId: 'graz',
      query: undefined,
    });

    expect(sendRequest.mock.calls[0][1]).toStrictEqual({cityId: 'graz'});
  });

  it("keeps a refusal's reason and details", async () => {
    const error = {
      code: 'functions/invalid-argument',
      details: {reason: 'invalid-request', field: 'query', limit: 100},
    };

    await expect(callWithTransportError(error)).rejects.toMatchObject({
      name: 'ApiError',
      reason: 'invalid-request',
      details: {field: 'query', limit: 100},
    });
  });

  it.each([
    [{code: 'functions/internal'}, 'offline'],
    [{code: 'functions/deadline-exceeded'}, 'offline'],
    [{code: 'functions/unavailable', details: null}, 'offline'],
    [
      {code: 'functions/internal', details: {reason: 'server-error'}},
      'server-error',
    ],
    [{code: 'functions/unauthenticated'}, 'unauthenticated'],
    [{code: 'functions/not-found'}, 'server-error'],
    [
      {code: 'functions/aborted', details: {reason: 'unknown-reason'}},
      'server-error',
    ],
  ])('maps %j to %s', async (error, reason) => {
    await expect(callWithTransportError(error)).rejects.toMatchObject({reason});
  });
});
