import {foldSearchText, type City, type FederalState} from '@zuckerl/contracts';

/** By population, as the picker lists them before all other cities. */
const STATE_CAPITAL_IDS = [
  'wien',
  'graz',
  'linz',
  'salzburg',
  'innsbruck',
  'klagenfurt',
  'st-poelten',
  'bregenz',
  'eisenstadt',
];

const ENGLISH_STATE_NAMES: Record<FederalState, string> = {
  Burgenland: 'Burgenland',
  Kärnten: 'Carinthia',
  Niederösterreich: 'Lower Austria',
  Oberösterreich: 'Upper Austria',
  Salzburg: 'Salzburg',
  Steiermark: 'Styria',
  Tirol: 'Tyrol',
  Vorarlberg: 'Vorarlberg',
  Wien: 'Vienna',
};

function splitWords(text: string): string[] {
  return foldSearchText(text)
    .split(/[^a-z0-9]+/)
    .filter(Boolean);
}

function getSearchWords({name, state}: City): string[] {
  const words = splitWords(`${name} ${state} ${ENGLISH_STATE_NAMES[state]}`);
  return words.includes('st') || words.includes('sankt')
    ? [...words, 'st', 'sankt']
    : words;
}

function getCapitalRank({id}: City): number {
  return STATE_CAPITAL_IDS.includes(id)
    ? STATE_CAPITAL_IDS.indexOf(id)
    : STATE_CAPITAL_IDS.length;
}

function compareCities(first: City, second: City): number {
  return (
    getCapitalRank(first) - getCapitalRank(second) ||
    (foldSearchText(first.name) < foldSearchText(second.name) ? -1 : 1)
  );
}

/** The cities in whose name or state each word of `query` starts a word, state capitals first. */
export function searchCities(cities: City[], query: string): City[] {
  const queryWords = splitWords(query);
  return cities
    .filter(city => {
      const cityWords = getSearchWords(city);
      return queryWords.every(queryWord =>
        cityWords.some(cityWord => cityWord.startsWith(queryWord)),
      );
    })
    .sort(compareCities);
}
