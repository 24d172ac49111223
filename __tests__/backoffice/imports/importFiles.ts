import type {ImportKind} from '@zuckerl/contracts';
import type {ImportRow} from '../../../backoffice/src/features/imports/parser/importRow';
import {parseImportFile} from '../../../backoffice/src/features/imports/parser/parseImportFile';

export const BRANCH_HEADER = 'name,street,postcode,city,lat,lng';
export const BRANCH_LINE = 'Süßeck,Herrengasse 3,8010,Graz,47.07,15.44';
export const BRANCH_RECORD = {
  name: 'Süßeck',
  street: 'Herrengasse 3',
  postcode: '8010',
  city: 'Graz',
  lat: 47.07,
  lng: 15.44,
};

export function createFile(
  content: string | Buffer,
  name = 'import.csv',
): File {
  return new File([Uint8Array.from(Buffer.from(content))], name);
}

export async function parseCsv(
  kind: ImportKind,
  content: string | Buffer,
): Promise<ImportRow[]> {
  return (await parseImportFile(kind, createFile(content))).rows;
}
