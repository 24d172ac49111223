import {FUNCTIONS_REGION} from '@zuckerl/contracts';
import {onRequest} from 'firebase-functions/https';
import {getDefaultEnvironment} from '../core/serverEnvironment';
import {getImageCollection} from './imageStore';

const IMAGE_PATH_PATTERN = /\/([0-9a-f]{64})$/;
const ALLOWED_METHODS = ['GET', 'HEAD'];

export const getImage = onRequest(
  {region: FUNCTIONS_REGION},
  async (request, response) => {
    // Images are public. A fixed CORS header keeps one cached response valid for every origin.
    response.set({
      'Access-Control-Allow-Origin': '*',
      'X-Content-Type-Options': 'nosniff',
    });
    if (!ALLOWED_METHODS.includes(request.method)) {
      response.set('Allow', ALLOWED_METHODS.join(', ')).sendStatus(405);
      return;
    }
    const imageId = IMAGE_PATH_PATTERN.exec(request.path)?.[1];
    const images = getImageCollection(getDefaultEnvironment().firestore);
    const image = imageId && (await images.doc(imageId).get()).data();
    if (!image) {
      response.set('Cache-Control', 'no-store').sendStatus(404);
      return;
    }
    response
      .set('Cache-Control', 'public, max-age=31536000, immutable')
      .type(image.contentType)
      .send(image.bytes);
  },
);
