import type {ImportKind, Language} from '@zuckerl/contracts';

/** One example for each of `IMPORT_FIELDS[kind]`, in the same order. */
export const EXAMPLE_ROWS: Record<Language, Record<ImportKind, string[]>> = {
  de: {
    branches: [
      'Filiale Hauptplatz',
      'Hauptplatz 1',
      '8010',
      'Graz',
      '47,0707',
      '15,4382',
    ],
    jobs: [
      'Mitarbeit im Freibad',
      'Beispiel GmbH',
      'Ferialjob',
      'Steiermark',
      'Du hilfst an der Kassa.',
      '1.900 € brutto pro Monat',
      'https://example.com/job',
      '31.12.2030',
    ],
    programmes: [
      'Informatik',
      'Beispiel-Universität',
      'Universität',
      'Graz',
      '6',
      'Deutsch',
      'https://example.com/informatik',
    ],
  },
  en: {
    branches: [
      'Hauptplatz branch',
      'Hauptplatz 1',
      '8010',
      'Graz',
      '47.0707',
      '15.4382',
    ],
    jobs: [
      'Pool assistant',
      'Example GmbH',
      'Holiday job',
      'Steiermark',
      'You help at the ticket desk.',
      '€1,900 gross a month',
      'https://example.com/job',
      '2030-12-31',
    ],
    programmes: [
      'Computer Science',
      'Example University',
      'University',
      'Graz',
      '6',
      'German',
      'https://example.com/computing',
    ],
  },
};
