import {existsSync} from 'node:fs';
import path from 'node:path';
import {CONTENT_COLLECTION_NAMES, contentSchemas} from '@zuckerl/contracts';
import {buildDemoContent} from '../../../dev/demo/demoContent';
import {COVER_DIRECTORY} from '../../../dev/standInServer/standInServer';

const content = buildDemoContent(
  new Date('2027-03-28T00:30:00Z'),
  'https://covers.invalid',
);

it.each(CONTENT_COLLECTION_NAMES)(
  "passes the editor's schema for %s",
  collectionName => {
    const invalidRecords = content[collectionName].filter(
      record => !contentSchemas[collectionName].isValidSync(record),
    );

    expect(invalidRecords).toEqual([]);
  },
);

it.each(CONTENT_COLLECTION_NAMES)('has unique ids in %s', collectionName => {
  const ids = content[collectionName].map(({id}) => id);

  expect(ids).toEqual([...new Set(ids)]);
});

it('uses only covers that exist', () => {
  const missingCovers = [
    ...content.offers,
    ...content.contests,
    ...content.trendItems,
  ]
    .flatMap(({imageUrl}) => (imageUrl ? path.basename(imageUrl) : []))
    .filter(fileName => !existsSync(path.join(COVER_DIRECTORY, fileName)));

  expect(missingCovers).toEqual([]);
});

it('links only to reserved domains', () => {
  const origins = new Set(JSON.stringify(content).match(/https?:\/\/[^/"]+/g));

  expect(origins).toEqual(
    new Set([
      'https://covers.invalid',
      'https://example.com',
      'https://example.org',
    ]),
  );
});
