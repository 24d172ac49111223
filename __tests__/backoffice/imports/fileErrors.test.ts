import {LIMITS} from '@zuckerl/contracts';
import {parseImportFile} from '../../../backoffice/src/features/imports/parser/parseImportFile';
import {BRANCH_HEADER, BRANCH_LINE, createFile, parseCsv} from './importFiles';

it.each([
  ['Windows-1252', Buffer.from(`${BRANCH_HEADER}\n${BRANCH_LINE}`, 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${BRANCH_HEADER}\n${BRANCH_LINE}`, 'utf16le')],
])('refuses text in %s', async (_, bytes) => {
  await expect(parseCsv('branches', bytes)).rejects.toMatchObject({
    reason: 'notUtf8',
  });
});

it('refuses a file above the size limit without reading it', async () => {
  const file = {
    name: 'large.csv',
    size: LIMITS.importByteCount + 1,
    arrayBuffer: jest.fn(),
  };

  await expect(parseImportFile('branches', file)).rejects.toMatchObject({
    reason: 'tooLarge',
  });
  expect(file.arrayBuffer).not.toHaveBeenCalled();
});

it('reads 10,000 rows', async () => {
  expect(
    await parseCsv(
      'branches',
      BRANCH_HEADER + `\n${BRANCH_LINE}`.repeat(10_000),
    ),
  ).toHaveLength(10_000);
});

it('refuses 10,001 rows', async () => {
  await expect(
    parseCsv('branches', BRANCH_HEADER + `\n${BRANCH_LINE}`.repeat(10_001)),
  ).rejects.toMatchObject({reason: 'tooManyRows'});
});

it.each([
  ['an empty file', '', {reason: 'noHeader'}],
  ['a file without a header', BRANCH_LINE, {reason: 'noHeader'}],
  ['a header without rows', BRANCH_HEADER, {reason: 'noRows'}],
  [
    'missing columns',
    'name,city\nSüßeck,Graz',
    {
      reason: 'missingColumns',
      details: {missingFields: ['street', 'postcode']},
    },
  ],
  [
    'two columns for one field',
    `${BRANCH_HEADER},Ort\n${BRANCH_LINE},Linz`,
    {reason: 'duplicateColumn', details: {names: ['city', 'Ort']}},
  ],
  [
    'an unclosed quote',
    `${BRANCH_HEADER}\n${BRANCH_LINE}\n"${BRANCH_LINE}\n${BRANCH_LINE}`,
    {reason: 'invalidQuotes', details: {rowNumber: 3}},
  ],
])('refuses %s and names the cause', async (_, text, expectedError) => {
  await expect(parseCsv('branches', text)).rejects.toMatchObject(expectedError);
});

it.each([
  ['branches.xls', 'unsupportedType'],
  ['branches.xlsx', 'invalidWorkbook'],
])('refuses text named %s with %s', async (fileName, reason) => {
  await expect(
    parseImportFile('branches', createFile(BRANCH_HEADER, fileName)),
  ).rejects.toMatchObject({reason});
});
