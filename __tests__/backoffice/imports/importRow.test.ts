import {
  parseRow,
  replaceCoordinates,
  type ImportRow,
  type RowCells,
} from '../../../backoffice/src/features/imports/parser/importRow';

const ADDRESS = {
  name: 'Lend',
  street: 'Lendplatz 14',
  postcode: '8020',
  city: 'Graz',
};

function parseJob(cells: RowCells): ImportRow {
  return parseRow('jobs', 2, {
    title: 'Lifeguard',
    employer: 'Freibad',
    type: 'holiday',
    region: 'Wien',
    description: 'Pool',
    salaryText: '€1,900',
    applyUrl: 'https://jobs.invalid',
    validTo: '2027-03-31',
    ...cells,
  });
}

describe('dates', () => {
  it.each([
    '2027-03-31',
    '31.3.2027',
    '31.03.2027',
    '31. 3. 2027',
    '31.03.27',
    '31/03/2027',
    '3/31/2027',
    '2027/03/31',
    '31. März 2027',
    'March 31, 2027',
    '31.03.2027 00:00',
  ])('reads %s', validTo => {
    expect(parseJob({validTo})).toMatchObject({
      record: {validTo: '2027-03-31'},
      issues: [],
    });
  });

  it.each(['2. Jänner 2027', '2. Januar 2027', '02.01.2027'])(
    'reads %s as a day in January',
    validTo => {
      expect(parseJob({validTo}).record.validTo).toBe('2027-01-02');
    },
  );

  it.each(['01/02/2027', '1-2-2027', '1/2/27'])(
    'rejects %s as ambiguous',
    validTo => {
      expect(parseJob({validTo}).issues).toEqual([
        {field: 'validTo', rule: 'ambiguousDate'},
      ]);
    },
  );

  it.each(['31.2.2027', '31.3.', '46477', 'soon'])(
    'rejects %s as no date',
    validTo => {
      expect(parseJob({validTo}).issues).toEqual([
        {field: 'validTo', rule: 'date'},
      ]);
    },
  );
});

describe('choices', () => {
  it.each([
    ['Ferialjob', 'holiday'],
    ['PART-TIME', 'part_time'],
    ['Lehre', 'apprenticeship'],
    ['full time', 'full_time'],
  ])('reads the job type %s', (type, expectedType) => {
    expect(parseJob({type}).record.type).toBe(expectedType);
  });

  it.each([
    ['Styria', 'Steiermark'],
    ['kaernten', 'Kärnten'],
    ['NÖ', 'Niederösterreich'],
    ['Upper Austria', 'Oberösterreich'],
  ])('reads the state %s', (region, expectedRegion) => {
    expect(parseJob({region}).record.region).toBe(expectedRegion);
  });

  it.each([
    ['Universität', 'university'],
    ['FH', 'applied_sciences'],
    ["Master's", 'master'],
  ])('reads the level %s', (level, expectedLevel) => {
    expect(parseRow('programmes', 2, {level}).record.level).toBe(expectedLevel);
  });

  it('rejects an unknown value', () => {
    expect(parseJob({type: 'Minijob'}).issues).toEqual([
      {field: 'type', rule: 'oneOf'},
    ]);
  });
});

describe('numbers', () => {
  it('reads a duration with its unit', () => {
    expect(
      parseRow('programmes', 2, {durationSemesters: '6 Semester'}).record
        .durationSemesters,
    ).toBe(6);
  });

  it('rejects a duration in years', () => {
    expect(
      parseRow('programmes', 2, {durationSemesters: '3 Jahre'}).issues,
    ).toContainEqual({field: 'durationSemesters', rule: 'integer'});
  });

  it('rejects degrees and minutes', () => {
    expect(
      parseRow('branches', 2, {...ADDRESS, lat: "47°4'", lng: '15.44'}).issues,
    ).toEqual([{field: 'lat', rule: 'degrees'}]);
  });
});

describe('missing coordinates', () => {
  const row = parseRow('branches', 7, ADDRESS);

  it('are reported as required', () => {
    expect(row.issues).toEqual([
      {field: 'lat', rule: 'required'},
      {field: 'lng', rule: 'required'},
    ]);
  });

  it('can be filled in', () => {
    expect(replaceCoordinates(row, '47.07, 15.44')).toEqual({
      rowNumber: 7,
      record: {...ADDRESS, lat: 47.07, lng: 15.44},
      issues: [],
    });
  });

  it('cannot be filled in with a point outside Austria', () => {
    expect(replaceCoordinates(row, '52.52, 13.40').issues).toEqual([
      {field: 'lat', rule: 'austria'},
    ]);
  });
});

it('keeps the paragraphs of a description', () => {
  expect(parseJob({description: 'One\n\nTwo'}).record.description).toBe(
    'One\n\nTwo',
  );
});

it('reports an empty cell as required', () => {
  expect(parseJob({employer: ''}).issues).toEqual([
    {field: 'employer', rule: 'required'},
  ]);
});

it('rejects the result of a failed formula', () => {
  expect(parseJob({employer: '#NV'}).issues).toEqual([
    {field: 'employer', rule: 'formulaError'},
  ]);
});
