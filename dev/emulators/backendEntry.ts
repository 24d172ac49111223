import type {HttpsFunction} from 'firebase-functions/https';
import {cloudFunctions} from '../../backend/src/cloudFunctions';

/**
 * With `--inspect-functions`, the Firebase CLI sends the function's name over IPC and the request
 * over HTTP. On a reused connection the request can be read first, and the previous function then
 * handles it. A new connection is read only after the name.
 */
function disableKeepAlive(httpsFunction: HttpsFunction): HttpsFunction {
  function handleRequest(
    ...[request, response]: Parameters<HttpsFunction>
  ): ReturnType<HttpsFunction> {
    response.set('Connection', 'close');
    return httpsFunction(request, response);
  }
  // The properties of `httpsFunction` declare its trigger, region and secrets.
  return Object.assign(handleRequest, httpsFunction);
}

const {deliverPushBatch, ...httpsFunctions} = cloudFunctions;

export = {
  deliverPushBatch,
  ...Object.fromEntries(
    Object.entries(httpsFunctions).map(([name, httpsFunction]) => [
      name,
      disableKeepAlive(httpsFunction),
    ]),
  ),
};
