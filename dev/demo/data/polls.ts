import type {PollDefinition} from './definitions';

export const POLLS: PollDefinition[] = [
  {
    id: 'after-school',
    question: 'Was ist dein Plan nach der Schule?',
    options: [
      ['Studieren', 14],
      ['Eine Lehre', 9],
      ['Ein Jahr Auszeit', 5],
    ],
    publishDay: -2,
    endDay: 2,
  },
  {
    id: 'getting-around',
    question: 'Wie kommst du durch die Stadt?',
    options: [
      ['Bim oder Bus', 18],
      ['Mit dem Rad', 11],
      ['Zu Fuß', 5],
    ],
    publishDay: -6,
    endDay: 8,
  },
  {
    id: 'spending',
    question: 'Wofür gibst du am meisten Geld aus?',
    options: [
      ['Essen gehen', 13],
      ['Gewand', 7],
      ['Fortgehen', 8],
      ['Games und Abos', 3],
    ],
    publishDay: -18,
    endDay: -7,
  },
  {
    id: 'study-location',
    question: 'Wo lernst du am besten?',
    options: [
      ['Daheim', 12],
      ['In der Bibliothek', 9],
      ['Im Kaffeehaus', 3],
    ],
    publishDay: -28,
    endDay: -16,
  },
  {
    id: 'holidays',
    question: 'Berge oder Meer?',
    options: [
      ['Berge', 0],
      ['Meer', 0],
    ],
    publishDay: 5,
    endDay: 15,
  },
  {
    id: 'next-partners',
    question: 'Wovon wünschst du dir mehr Angebote?',
    options: [
      ['Essen', 0],
      ['Sport', 0],
      ['Konzerte', 0],
    ],
    publishDay: null,
    endDay: 30,
  },
];
