import {readFileSync} from 'node:fs';
import path from 'node:path';
import {parseImportFile} from '../../../backoffice/src/features/imports/parser/parseImportFile';
import {BRANCH_RECORD, createFile} from './importFiles';

/** Sheets: notes, jobs (header in B4, one job in row 6), branches, and two of programmes. */
const workbook = createFile(
  readFileSync(path.join(__dirname, 'fixtures/workbook.xlsx')),
  'workbook.xlsx',
);

it('reads the sheet that has the columns of the kind', async () => {
  const {rows} = await parseImportFile('branches', workbook);

  expect(rows).toEqual([{rowNumber: 2, record: BRANCH_RECORD, issues: []}]);
});

it('reads a date cell by its value, whatever its display format', async () => {
  const {rows} = await parseImportFile('jobs', workbook);

  expect(rows).toMatchObject([{record: {validTo: '2027-02-01'}, issues: []}]);
});

it('counts empty rows in the row number', async () => {
  const {rows} = await parseImportFile('jobs', workbook);

  expect(rows.map(row => row.rowNumber)).toEqual([6]);
});

it('refuses to choose between two matching sheets', async () => {
  await expect(parseImportFile('programmes', workbook)).rejects.toMatchObject({
    reason: 'multipleSheets',
    details: {names: ['Uni', 'FH']},
  });
});
