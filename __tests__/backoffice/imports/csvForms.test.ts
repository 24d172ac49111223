import {IMPORT_KINDS, LANGUAGES} from '@zuckerl/contracts';
import {fieldMessages} from '../../../backoffice/src/features/content/messages/fieldMessages';
import {EXAMPLE_ROWS} from '../../../backoffice/src/features/imports/exampleRows';
import {IMPORT_FIELDS} from '../../../backoffice/src/features/imports/parser/importFields';
import {parseImportFile} from '../../../backoffice/src/features/imports/parser/parseImportFile';
import {formatCsv} from '../../../backoffice/src/shared/files/formatCsv';
import {
  BRANCH_HEADER,
  BRANCH_LINE,
  BRANCH_RECORD,
  createFile,
  parseCsv,
} from './importFiles';

const CLEAN_TEXT = `${BRANCH_HEADER}\n${BRANCH_LINE}\n`;
const SEMICOLON_TEXT = CLEAN_TEXT.replaceAll(',', ';');

it.each([
  ['commas', CLEAN_TEXT],
  ['semicolons', SEMICOLON_TEXT],
  ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
  ['decimal commas', SEMICOLON_TEXT.replaceAll('.', ',')],
  ['a byte-order mark', `\ufeff${CLEAN_TEXT}`],
  ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['mixed line endings', CLEAN_TEXT.replace('\n', '\r\n')],
  ['empty rows', `\n${BRANCH_HEADER}\n\n,,,,,\n${BRANCH_LINE}\n \n`],
  [
    'a title above the header',
    `Filialen, Stand Jänner, Graz\n\n${SEMICOLON_TEXT}`,
  ],
  ['a delimiter hint', `sep=;\n${SEMICOLON_TEXT}`],
  [
    'a multi-line cell',
    CLEAN_TEXT.replace('Herrengasse 3', '"Herrengasse\r\n3"'),
  ],
  ['decomposed umlauts', CLEAN_TEXT.normalize('NFD')],
  ['invisible characters', CLEAN_TEXT.replace('Graz', '\u200bGraz\0')],
  ['non-breaking spaces', CLEAN_TEXT.replace(' ', '\u00a0')],
  [
    'German headers in another order and case',
    'LÄNGENGRAD;breitengrad;Ort;plz;STRASSE;Filiale\n15,44;47,07;Graz;A-8010;Herrengasse 3;Süßeck',
  ],
  [
    'one column for both coordinates',
    'Name;Straße;PLZ;Ort;Koordinaten\nSüßeck;Herrengasse 3;8010;Graz;47.07, 15.44',
  ],
  [
    'a column for the house number',
    'Name;Straße;Hausnummer;PLZ;Ort;Lat;Lon\nSüßeck;Herrengasse;3;8010;Graz;47.07;15.44',
  ],
])('reads a file with %s', async (_, text) => {
  expect(await parseCsv('branches', text)).toMatchObject([
    {record: BRANCH_RECORD, issues: []},
  ]);
});

it('numbers rows as a spreadsheet does', async () => {
  const rows = await parseCsv(
    'branches',
    `Title\n\n${BRANCH_HEADER}\n"Two\nlines",a,8010,Graz,47,15\n\n${BRANCH_LINE}`,
  );

  expect(rows.map(row => row.rowNumber)).toEqual([4, 6]);
});

it('rejects a row whose cells are shifted by an unquoted delimiter', async () => {
  const [row] = await parseCsv(
    'branches',
    `${BRANCH_HEADER}\nCafé, Bar,Lendplatz 1,8020,Graz,47.07,15.44`,
  );

  expect(row?.issues).toEqual([{field: '', rule: 'extraCells'}]);
});

it('names the columns that it does not import', async () => {
  const {ignoredHeaders} = await parseImportFile(
    'branches',
    createFile(`${BRANCH_HEADER},Telefon\n${BRANCH_LINE},0316`),
  );

  expect(ignoredHeaders).toEqual(['Telefon']);
});

it.each(
  IMPORT_KINDS.flatMap(kind => LANGUAGES.map(language => ({kind, language}))),
)(
  'reads every column of the $language template for $kind',
  async ({kind, language}) => {
    const headers = IMPORT_FIELDS[kind].map(
      field => fieldMessages[language].fields[field],
    );

    const [row] = await parseCsv(
      kind,
      formatCsv([headers, EXAMPLE_ROWS[language][kind]], language),
    );

    expect(row?.issues).toEqual([]);
    expect(Object.keys(row?.record ?? {})).toEqual(IMPORT_FIELDS[kind]);
  },
);
