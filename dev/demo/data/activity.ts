import type {CallableInput} from '@zuckerl/contracts';
import type {DayOffset} from './definitions';

/** The other users. Each acts at most once on a record, so no count may exceed their number. */
export const USER_NAMES =
  `anna.gruber lukas.huber sarah.bauer david.wagner julia.pichler
  elias.steiner hannah.moser jakob.mayer laura.berger emir.hodzic sophie.leitner felix.fuchs
  elif.yilmaz paul.eder mia.fischer jonas.schmid lea.winkler luka.jovanovic emma.weber
  tobias.schwarz nina.maier simon.reiter amina.kovac noah.wimmer klara.egger moritz.brunner
  valentina.lang florian.auer marie.binder can.demir johanna.lechner matteo.wolf theresa.wallner
  niklas.aigner`.split(/\s+/);

export const CODE_HISTORY: [
  offerId: string,
  issuedCount: number,
  scannedCount: number,
][] = [
  ['drehmoment-kebab', 32, 29],
  ['forno-lunch', 27, 25],
  ['schuesselglueck-bowl', 24, 20],
  ['schleckerei-extra-scoop', 20, 17],
  ['kugelblitz-bowling', 17, 13],
  ['hinterhofbuehne-ticket', 14, 12],
  ['foehnsturm-entry', 13, 5],
  ['displaydoktorin-repair', 11, 8],
  ['molo-ticket', 9, 8],
  ['wellenreich-day-ticket', 9, 7],
  ['perlerei-bubble-tea', 8, 7],
  ['murlicht-weekday-ticket', 6, 5],
  ['suesseck-coffee-kipferl', 5, 4],
  ['forno-two-pizzas', 8, 7],
];

export interface EntryHistory {
  contestId: string;
  entryCount: number;
  /** The entrants give these in turn. */
  answers?: string[];
  /** Present when the test user has entered. */
  testUserEntry?: {answer?: string};
  /** Present for a drawn contest. Other answers are excluded, which decides the test user's result. */
  draw?: {correctAnswer: string; winnerCount: number};
}

export const ENTRY_HISTORY: EntryHistory[] = [
  {
    contestId: 'ski-weekend',
    entryCount: 9,
    answers: ['Der Inn', 'Inn', 'inn', 'Die Donau'],
  },
  {contestId: 'headphones', entryCount: 6, testUserEntry: {}},
  {
    contestId: 'city-bike',
    entryCount: 14,
    answers: ['Die Mur', 'Mur', 'mur', 'Die Drau', 'Die Mur!'],
    testUserEntry: {answer: 'Die Mur'},
  },
  {
    contestId: 'cinema-year',
    entryCount: 5,
    answers: ['Graz', 'Wien', 'Linz', 'Graz', 'Wien'],
    testUserEntry: {answer: 'Graz'},
    draw: {correctAnswer: 'Graz', winnerCount: 3},
  },
  {
    contestId: 'study-laptop',
    entryCount: 10,
    answers: ['8', '8', '8', '1024'],
    testUserEntry: {answer: '16'},
    draw: {correctAnswer: '8', winnerCount: 1},
  },
];

export const TEST_USER_AGE = 20;

export const DEMO_PROFILE: CallableInput<'saveProfile'> = {
  cityId: 'graz',
  topics: ['music', 'fashion', 'science'],
};

export const TEST_USER_VOTES: Record<string, string> = {
  'getting-around': 'bim-oder-bus',
  spending: 'gewand',
};

export const TEST_USER_CODES: [
  offerId: string,
  day: DayOffset,
  isScanned: boolean,
][] = [
  ['suesseck-coffee-kipferl', -1, true],
  ['murlicht-weekday-ticket', -3, true],
  ['laberl-burger-menu', -4, true],
  ['perlerei-bubble-tea', -8, false],
  ['kugelblitz-bowling', -15, true],
  ['drehmoment-kebab', -22, true],
];
