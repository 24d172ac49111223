import {
  createApiClient,
  type ApiClient,
  type RefusalDetails,
} from '@zuckerl/contracts';

/** A client whose calls are answered by `respond`, which receives the request as it would be sent. */
export function createStubApi(respond: jest.Mock): ApiClient {
  return createApiClient(async (_, request) => ({
    data: await respond(request),
  }));
}

/** The error of the Firebase SDK when no response arrives. */
export function buildNetworkError(): Error {
  return Object.assign(new Error('internal'), {code: 'functions/internal'});
}

export function buildRefusal(details: RefusalDetails): Error {
  return Object.assign(new Error(details.reason), {details});
}
