import fc from 'fast-check';
import {SearchIndex} from '../../../backend/src/catalog/searchIndex';

interface Shop {
  name: string;
  address?: string;
}

function searchShops(shops: Shop[], query: string): string[] {
  const searchIndex = new SearchIndex<Shop>(({name, address = ''}) => ({
    primaryTexts: [name],
    secondaryTexts: [address],
  }));
  return searchIndex
    .searchRecords(shops, [...shops.keys()], query)
    .flatMap(index => shops[index]?.name ?? []);
}

function searchNames(names: string[], query: string): string[] {
  return searchShops(
    names.map(name => ({name})),
    query,
  );
}

describe('SearchIndex', () => {
  it.each([
    ['backerei', 'Bäckerei'],
    ['baeckerei', 'Bäckerei'],
    ['BÄCK', 'Baeckerei'],
    ['bäckerei', 'Bäckerei'.normalize('NFD')],
    ['strasse', 'Annenstraße'],
    ['cafe', 'Café Mur'],
    ['ticket', 'Kinoticket'],
    ['ticket', 'Kinoticketaktion'],
    ['eis', 'Schokoeis'],
    ['piza', 'Pizza'],
    ['kletahalle', 'Kletthalle'],
    ['50%', '−50 % auf alles'],
    ['h&m', 'H&M'],
    ['mur cafe', 'Café Mur'],
  ])('finds "%s" in "%s"', (query, name) => {
    expect(searchNames([name, 'Zoo'], query)).toEqual([name]);
  });

  it('ranks a word before a prefix and a prefix before an infix', () => {
    expect(searchNames(['Sonderpreis', 'Eiskaffee', 'Eis'], 'eis')).toEqual([
      'Eis',
      'Eiskaffee',
      'Sonderpreis',
    ]);
  });

  it('ranks a primary text before a secondary text', () => {
    const shops = [{name: 'Forno', address: 'Lend 1'}, {name: 'Lend Kino'}];

    expect(searchShops(shops, 'lend')).toEqual(['Lend Kino', 'Forno']);
  });

  it('keeps the given order among equal matches', () => {
    expect(searchNames(['Pizza B', 'Pizza A'], 'pizza')).toEqual([
      'Pizza B',
      'Pizza A',
    ]);
  });

  it('requires every word of the query', () => {
    const shops = [
      {name: 'Pizza Forno', address: 'Graz'},
      {name: 'Pizza Mare', address: 'Linz'},
    ];

    expect(searchShops(shops, 'pizza graz')).toEqual(['Pizza Forno']);
  });

  it('finds a short term at the start of a word, and a term of three letters anywhere', () => {
    const textArbitrary = fc.stringMatching(/^[bcd ]{0,12}$/);
    const termArbitrary = fc.stringMatching(/^[bcd]{1,3}$/);

    fc.assert(
      fc.property(fc.array(textArbitrary), termArbitrary, (names, term) => {
        const substring = term.length < 3 ? ` ${term}` : term;
        const expectedNames = names.filter(name =>
          ` ${name}`.includes(substring),
        );

        expect(searchNames(names, term).sort()).toEqual(expectedNames.sort());
      }),
      {seed: 20270615},
    );
  });

  it('omits similar spellings when the query matches as typed', () => {
    expect(searchNames(['Kino', 'Kind'], 'kino')).toEqual(['Kino']);
  });

  it.each([
    ['a different postcode', '8010'],
    ['a short word with a different letter', 'bad'],
    ['two letters inside a word', 'ra'],
    ['punctuation alone', '.*'],
  ])('finds nothing for %s', (_description, query) => {
    expect(searchNames(['Bar, 8020 Graz'], query)).toEqual([]);
  });
});
