import {
  calendarDateField,
  collectFieldIssues,
  createListField,
  emailField,
  idField,
  instantField,
  integerField,
  textField,
  titleField,
} from '@zuckerl/contracts';
import {object} from 'yup';

describe('fields', () => {
  it.each(['', '   ', null])('treats the text %j as absent', value => {
    expect(textField.validateSync(value)).toBeUndefined();
  });

  it.each(['', null])('treats the number %j as absent', value => {
    expect(integerField.validateSync(value)).toBeUndefined();
  });

  it('replaces a lone surrogate and keeps a complete emoji', () => {
    expect(textField.validateSync('🍬\ud83c')).toBe('🍬\ufffd');
  });

  it('casts only one item past the limit of a list', () => {
    const castItem = jest.fn((item: unknown) => item);
    const listField = createListField(textField.transform(castItem), 2);

    expect(listField.isValidSync(Array(1_000_000).fill('x'))).toBe(false);
    expect(castItem).toHaveBeenCalledTimes(3);
  });

  it('keeps the number 0', () => {
    expect(integerField.validateSync(0)).toBe(0);
  });

  it('trims and lower-cases an email address', () => {
    expect(emailField.validateSync(' Anna@Example.com ')).toBe(
      'anna@example.com',
    );
  });

  it.each(['offers/1', '..', '__name__', 'x'.repeat(129)])(
    'rejects the id %s',
    id => {
      expect(idField.isValidSync(id)).toBe(false);
    },
  );

  it.each([
    ['2028-02-29', true],
    ['2027-02-29', false],
    ['2027-13-01', false],
    ['31.3.2027', false],
  ])('gives the date %s the validity %s', (date, isValid) => {
    expect(calendarDateField.isValidSync(date)).toBe(isValid);
  });

  it('normalises an instant to milliseconds', () => {
    expect(instantField.validateSync('2027-06-15T10:00Z')).toBe(
      '2027-06-15T10:00:00.000Z',
    );
  });

  it.each([
    '2027-06-15',
    '2027-06-15T10:00',
    '2027-06-15T10:00+02:00',
    '2027-02-30T10:00Z',
  ])('rejects the instant %s', instant => {
    expect(instantField.isValidSync(instant)).toBe(false);
  });
});

describe('collectFieldIssues', () => {
  it('names the field, rule and limit of every issue', () => {
    const schema = object({id: idField.required(), title: titleField});

    expect(collectFieldIssues(schema, {title: 'x'.repeat(201)})).toEqual([
      {field: 'id', rule: 'required'},
      {field: 'title', rule: 'max', limit: 200},
    ]);
  });
});
