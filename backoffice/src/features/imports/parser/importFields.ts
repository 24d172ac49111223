import type {ImportKind} from '@zuckerl/contracts';
import {createAliasLookup} from './createAliasLookup';

/** The fields of each kind's record, in the order of its template. */
export const IMPORT_FIELDS = {
  branches: ['name', 'street', 'postcode', 'city', 'lat', 'lng'],
  jobs: [
    'title',
    'employer',
    'type',
    'region',
    'description',
    'salaryText',
    'applyUrl',
    'validTo',
  ],
  programmes: [
    'name',
    'institution',
    'level',
    'city',
    'durationSemesters',
    'language',
    'url',
  ],
} as const;

export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];

/** `coordinates` supplies `lat` and `lng`; `houseNumber` is appended to `street`. */
export type ColumnName = ImportField | 'coordinates' | 'houseNumber';

export const OPTIONAL_COLUMNS: ImportField[] = [
  'lat',
  'lng',
  'durationSemesters',
];

const CITY_HEADERS = ['Ort', 'Stadt', 'Town'];
const LINK_HEADERS = ['Link', 'URL', 'Website', 'Webseite'];

const COLUMN_LOOKUPS = {
  branches: createAliasLookup<ColumnName>({
    name: ['Filiale', 'Filialname', 'Bezeichnung', 'Branch', 'Branch name'],
    street: [
      'Straße',
      'Straße und Hausnummer',
      'Straße Nr.',
      'Adresse',
      'Anschrift',
      'Street and number',
      'Address',
    ],
    houseNumber: ['Hausnummer', 'Hausnr.', 'Street number'],
    postcode: ['Postleitzahl', 'PLZ', 'Postal code', 'ZIP', 'ZIP code'],
    city: CITY_HEADERS,
    lat: ['Breitengrad', 'Breite', 'Latitude'],
    lng: ['Längengrad', 'Länge', 'Longitude', 'Lon', 'Long'],
    coordinates: ['Koordinaten', 'GPS'],
  }),
  jobs: createAliasLookup<ColumnName>({
    title: ['Titel', 'Jobtitel', 'Stelle', 'Job', 'Job title', 'Position'],
    employer: ['Unternehmen', 'Arbeitgeber', 'Firma', 'Company'],
    type: ['Art', 'Typ', 'Jobart', 'Anstellungsart', 'Job type'],
    region: ['Bundesland', 'Federal state', 'State'],
    description: ['Beschreibung'],
    salaryText: ['Bezahlung', 'Gehalt', 'Lohn', 'Entgelt', 'Pay', 'Salary'],
    applyUrl: [
      ...LINK_HEADERS,
      'Link zur Bewerbung',
      'Bewerbungslink',
      'Application link',
    ],
    validTo: [
      'Gültig bis',
      'Bewerbungsfrist',
      'Frist',
      'Valid until',
      'Deadline',
    ],
  }),
  programmes: createAliasLookup<ColumnName>({
    name: [
      'Studium',
      'Studiengang',
      'Ausbildung',
      'Titel',
      'Programme',
      'Program',
      'Title',
    ],
    institution: ['Einrichtung', 'Hochschule'],
    level: ['Bereich', 'Art', 'Typ', 'Stufe', 'Niveau', 'Type'],
    city: [...CITY_HEADERS, 'Standort'],
    durationSemesters: [
      'Dauer in Semestern',
      'Dauer',
      'Studiendauer',
      'Semester',
      'Duration in semesters',
      'Duration',
      'Semesters',
    ],
    language: ['Sprache', 'Unterrichtssprache'],
    url: LINK_HEADERS,
  }),
};

/** A remark that does not change a column's meaning. "Dauer (Jahre)" has none. */
const REMARK_PATTERN =
  /\((optional|pflicht(feld)?|required|semesters?|°|wgs ?84)\)/i;

export function findColumnName(
  kind: ImportKind,
  header: string,
): ColumnName | undefined {
  return COLUMN_LOOKUPS[kind](header.replace(REMARK_PATTERN, ''));
}
