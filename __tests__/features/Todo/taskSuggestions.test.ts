import {
  suggestDueTime,
  truncateTitle,
} from '@/features/Todo/utils/taskSuggestions';

describe('suggestDueTime', () => {
  it.each([
    [
      '17:00 before a calendar date',
      '2027-03-20',
      '2027-03-01T12:00',
      '2027-03-19T17:00',
    ],
    [
      '17:00 before an instant',
      '2027-03-20T19:30:00.000Z',
      '2027-03-01T12:00',
      '2027-03-19T17:00',
    ],
    [
      '17:00 before the change to summer time',
      '2027-03-28',
      '2027-03-01T12:00',
      '2027-03-27T17:00',
    ],
    [
      'the next full hour on the last day',
      '2027-03-20',
      '2027-03-20T09:10',
      '2027-03-20T10:00',
    ],
    [
      'the deadline in its last hour',
      '2027-03-20T19:30:00.000Z',
      '2027-03-20T20:10',
      '2027-03-20T20:30',
    ],
  ])('suggests %s', (_description, deadline, currentTime, expectedTime) => {
    expect(suggestDueTime(deadline, new Date(currentTime))).toEqual(
      new Date(expectedTime),
    );
  });

  it('suggests nothing after the deadline', () => {
    expect(
      suggestDueTime('2027-03-20', new Date('2027-03-21T00:00')),
    ).toBeUndefined();
  });
});

describe('truncateTitle', () => {
  it('shortens a title to 120 characters', () => {
    expect(truncateTitle('a'.repeat(200))).toBe(`${'a'.repeat(119)}…`);
  });

  it('does not split an emoji', () => {
    expect(truncateTitle(`${'a'.repeat(118)}🍬🍬`)).toBe(`${'a'.repeat(118)}…`);
  });
});
