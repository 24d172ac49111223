import {hash} from 'node:crypto';
import type {CallableInput, CallableResponse} from '@zuckerl/contracts';
import {createRefusal} from '../core/refusal';
import type {ServerContext} from '../core/serverContext';
import {getImageCollection} from './imageStore';

const SIGNATURE_BYTE_COUNT = 12;

/** The leading bytes in hexadecimal. WebP's are "RIFF", the file size and "WEBP". */
const SIGNATURE_PATTERNS = {
  'image/jpeg': /^ffd8ff/,
  'image/webp': /^52494646.{8}57454250/,
};

export async function uploadImage(
  {firestore, configuration}: ServerContext,
  {contentType, base64Data}: CallableInput<'uploadImage'>,
): Promise<CallableResponse<'uploadImage'>> {
  const baseUrl = configuration.requireBaseUrl('IMAGE_BASE_URL');
  const bytes = Buffer.from(base64Data, 'base64');
  const signature = bytes.toString('hex', 0, SIGNATURE_BYTE_COUNT);
  if (!SIGNATURE_PATTERNS[contentType].test(signature)) {
    throw createRefusal(
      'invalid-request',
      `base64Data must encode a file of type ${contentType}`,
      {
        field: 'base64Data',
        rule: 'image',
      },
    );
  }
  const imageId = hash('sha256', bytes);
  await getImageCollection(firestore).doc(imageId).set({contentType, bytes});
  return {imageUrl: `${baseUrl}/${imageId}`};
}
