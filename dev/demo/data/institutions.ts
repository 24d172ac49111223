import type {InstitutionDefinition} from './definitions';

export const INSTITUTIONS: InstitutionDefinition[] = [
  {
    id: 'murtal',
    institution: 'Technische Hochschule Murtal',
    city: 'Graz',
    publishDay: -2,
    programmes: [
      ['Data Science and AI', 'master', 4, 'Englisch'],
      ['Biomedizinische Technik', 'master', 4],
      ['Informatik', 'university', 6],
      ['Maschinenbau', 'university', 6],
      ['Architektur', 'university', 6],
    ],
  },
  {
    id: 'nordkette',
    institution: 'Alpenuniversität Nordkette',
    city: 'Innsbruck',
    publishDay: -4,
    programmes: [
      ['Climate and Energy', 'master', 4, 'Englisch'],
      ['Sportwissenschaft', 'university', 6],
      ['Humanmedizin', 'university', 12],
    ],
  },
  {
    id: 'donaubogen',
    institution: 'FH Donaubogen',
    city: 'Linz',
    publishDay: -6,
    programmes: [
      ['Interaction Design', 'master', 4],
      ['Mechatronik und Robotik', 'applied_sciences', 6],
      ['Soziale Arbeit', 'applied_sciences', 6],
    ],
  },
  {
    id: 'wienfluss',
    institution: 'Universität am Wienfluss',
    city: 'Wien',
    publishDay: -8,
    programmes: [
      ['Molekularbiologie', 'master', 4],
      ['International Relations', 'master', 4, 'Englisch'],
      ['Psychologie', 'university', 6],
      ['Rechtswissenschaften', 'university', 8],
    ],
  },
  {
    id: 'untersberg',
    institution: 'FH Untersberg',
    city: 'Salzburg',
    publishDay: -11,
    programmes: [
      ['Nachhaltiger Tourismus', 'master', 4],
      ['Physiotherapie', 'applied_sciences', 6],
      ['Holzbau und Design', 'applied_sciences', 6],
    ],
  },
  {
    id: 'traisenpark',
    institution: 'FH Traisenpark',
    city: 'St. Pölten',
    publishDay: -13,
    programmes: [
      ['Cyber Security', 'master', 4, 'Englisch'],
      ['Medientechnik', 'applied_sciences', 6],
      ['Gesundheits- und Krankenpflege', 'applied_sciences', 6],
    ],
  },
  {
    id: 'suedufer',
    institution: 'Universität Südufer',
    city: 'Klagenfurt',
    publishDay: -16,
    programmes: [
      ['International Business', 'university', 6, 'Englisch'],
      ['Medien und Kommunikation', 'university', 6],
    ],
  },
  {
    id: 'leithaberg',
    institution: 'FH Leithaberg',
    city: 'Eisenstadt',
    publishDay: -18,
    programmes: [['Erneuerbare Energien', 'applied_sciences', 6]],
  },
  {
    id: 'pfaenderblick',
    institution: 'Kolleg Pfänderblick',
    city: 'Bregenz',
    publishDay: -20,
    programmes: [
      ['Kolleg für Grafikdesign', 'other', 4],
      ['Kolleg für Elementarpädagogik', 'other', 4],
    ],
  },
  {
    id: 'weitblick',
    institution: 'Bildungshaus Weitblick',
    city: 'Graz',
    publishDay: -23,
    programmes: [
      ['Berufsreifeprüfung', 'other', 4],
      ['Studienberechtigungsprüfung', 'other', 2],
      ['Freiwilliges Soziales Jahr', 'other'],
    ],
  },
  {
    id: 'codewerkstatt',
    institution: 'Codewerkstatt Ottakring',
    city: 'Wien',
    publishDay: -26,
    programmes: [['Web Development Bootcamp', 'other', 1, 'Englisch']],
  },
  {
    id: 'tonspur',
    institution: 'Akademie Tonspur',
    city: 'Wels',
    publishDay: null,
    programmes: [['Lehrgang Tontechnik', 'other', 3]],
  },
];
