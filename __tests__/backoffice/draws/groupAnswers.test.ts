import {groupAnswers} from '../../../backoffice/src/features/draws/groupAnswers';

function countAnswers(answers: (string | undefined)[]): [string, number][] {
  return groupAnswers(answers.map(answer => ({answer}))).map(group => [
    group.answer,
    group.entries.length,
  ]);
}

it('groups answers that differ in case, umlaut spelling, spacing or final punctuation', () => {
  expect(
    countAnswers(['Großer Ötscher', 'grosser  oetscher', 'GROSSER ÖTSCHER!']),
  ).toEqual([['Großer Ötscher', 3]]);
});

it('keeps numbers with different punctuation apart', () => {
  expect(countAnswers(['1,5', '15', '-15'])).toHaveLength(3);
});

it('lists the most frequent answer first', () => {
  expect(countAnswers(['Linz', 'Wien', undefined, 'Wien'])).toEqual([
    ['Wien', 2],
    ['Linz', 1],
    ['', 1],
  ]);
});
