import {hash, randomBytes} from 'node:crypto';
import {getFunctionsUrl} from '../../../dev/emulators/backendVariables';
import {LOOPBACK_HOST} from '../../../dev/environments';
import {getEditor} from '../../support/emulatorBackend';
import {TEST_PORTS} from '../../support/testPorts';

const IMAGE_BASE_URL = `${getFunctionsUrl(LOOPBACK_HOST, TEST_PORTS)}/getImage`;
const SIGNATURES = {
  'image/jpeg': Buffer.from('ffd8ffe0', 'hex'),
  'image/webp': Buffer.from('RIFF\n\0\0\0WEBP'),
};
type ContentType = keyof typeof SIGNATURES;

function buildFile(contentType: ContentType, byteCount = 64): Buffer {
  return Buffer.concat([SIGNATURES[contentType], randomBytes(16)], byteCount);
}

async function uploadImage(
  contentType: ContentType,
  bytes: Buffer,
): Promise<string> {
  const editor = await getEditor();
  const {imageUrl} = await editor.call('uploadImage', {
    contentType,
    base64Data: bytes.toString('base64'),
  });
  return imageUrl;
}

describe('uploadImage', () => {
  it('names a file of 300 KB by its hash', async () => {
    const bytes = buildFile('image/webp', 300 * 1024);

    await expect(uploadImage('image/webp', bytes)).resolves.toBe(
      `${IMAGE_BASE_URL}/${hash('sha256', bytes)}`,
    );
  });

  it.each([
    {
      name: 'one byte above 300 KB',
      rule: 'max',
      bytes: buildFile('image/webp', 300 * 1024 + 1),
    },
    {
      name: 'a JPEG declared as WebP',
      rule: 'image',
      bytes: buildFile('image/jpeg'),
    },
    {name: 'an SVG', rule: 'image', bytes: Buffer.from('<svg></svg>')},
  ])('rejects $name', async ({rule, bytes}) => {
    await expect(uploadImage('image/webp', bytes)).rejects.toMatchObject({
      reason: 'invalid-request',
      details: {field: 'base64Data', rule},
    });
  });
});

describe('getImage', () => {
  it.each(['image/jpeg', 'image/webp'] as const)(
    'serves an uploaded %s',
    async contentType => {
      const bytes = buildFile(contentType);

      const response = await fetch(await uploadImage(contentType, bytes));

      expect(response.headers.get('content-type')).toBe(contentType);
      expect(Buffer.from(await response.arrayBuffer())).toEqual(bytes);
    },
  );

  it('lets every origin read and cache an image', async () => {
    const response = await fetch(
      await uploadImage('image/jpeg', buildFile('image/jpeg')),
    );

    expect(response.headers.get('cache-control')).toBe(
      'public, max-age=31536000, immutable',
    );
    expect(response.headers.get('access-control-allow-origin')).toBe('*');
    expect(response.headers.get('x-content-type-options')).toBe('nosniff');
  });

  it.each(['0'.repeat(64), 'a/b', ''])(
    'answers the path "%s" with an uncached 404',
    async path => {
      const response = await fetch(`${IMAGE_BASE_URL}/${path}`);

      expect(response.status).toBe(404);
      expect(response.headers.get('cache-control')).toBe('no-store');
    },
  );

  it('answers a POST with 405', async () => {
    const response = await fetch(IMAGE_BASE_URL, {method: 'POST'});

    expect(response.status).toBe(405);
  });
});
