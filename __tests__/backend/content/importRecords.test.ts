import {buildJob, buildProgramme} from '../../support/builders';
import {buildRefusal} from '../../support/testBackend';
import {createEditorBackend} from './editorBackend';

describe('importContent of jobs and programmes', () => {
  it('creates valid rows and names the field and rule of each rejected row', async () => {
    const {importRows, listRecords} = await createEditorBackend();

    const result = await importRows('jobs', [
      buildJob({title: 'x'.repeat(201)}),
      buildJob({title: 'Barista'}),
      buildJob({applyUrl: 'apply here'}),
    ]);

    expect(result).toEqual({
      createdCount: 1,
      duplicateCount: 0,
      rejectedRows: [
        {rowNumber: 1, field: 'title', rule: 'max', limit: 200},
        {rowNumber: 3, field: 'applyUrl', rule: 'url'},
      ],
    });
    expect(await listRecords('jobs')).toMatchObject([
      {title: 'Barista', revision: 1},
    ]);
  });

  it("keeps each row's publishedAt", async () => {
    const {importRows, listRecords} = await createEditorBackend();

    await importRows('jobs', [
      buildJob({title: 'A', publishedAt: null}),
      buildJob({title: 'B'}),
    ]);

    expect(await listRecords('jobs', {sortField: 'title'})).toMatchObject([
      {contentState: 'draft'},
      {contentState: 'live'},
    ]);
  });

  it('identifies a job by employer, title and region', async () => {
    const {importRows} = await createEditorBackend();

    const result = await importRows('jobs', [
      buildJob(),
      buildJob({employer: 'Other'}),
      buildJob({title: 'Other'}),
      buildJob({region: 'Tirol'}),
      buildJob({description: 'Other'}),
    ]);

    expect(result).toMatchObject({createdCount: 4, duplicateCount: 1});
  });

  it('identifies a programme by institution, name, level and city', async () => {
    const {importRows} = await createEditorBackend();

    const result = await importRows('programmes', [
      buildProgramme(),
      buildProgramme({institution: 'Other'}),
      buildProgramme({name: 'Other'}),
      buildProgramme({level: 'master'}),
      buildProgramme({city: 'Other'}),
      buildProgramme({language: 'Other'}),
    ]);

    expect(result).toMatchObject({createdCount: 5, duplicateCount: 1});
  });

  it('matches a stored record whatever the case and surrounding space', async () => {
    const {importRows, saveContent} = await createEditorBackend();
    await saveContent('jobs', buildJob({title: 'Bäcker'}));

    const result = await importRows('jobs', [buildJob({title: ' BÄCKER '})]);

    expect(result).toMatchObject({createdCount: 0, duplicateCount: 1});
  });

  it('finds a duplicate in another batch of a large import', async () => {
    const {importRows} = await createEditorBackend();
    const jobs = Array.from({length: 501}, (_, index) =>
      buildJob({title: `Job ${index}`}),
    );

    const result = await importRows('jobs', [
      ...jobs,
      buildJob({title: 'Job 0'}),
    ]);

    expect(result).toMatchObject({createdCount: 501, duplicateCount: 1});
  });

  it('adds nothing when the same rows are sent again', async () => {
    const {importRows, listRecords} = await createEditorBackend();
    await importRows('jobs', [buildJob()]);

    await importRows('jobs', [buildJob()]);

    expect(await listRecords('jobs')).toHaveLength(1);
  });

  it('creates each record once when the same rows are sent in parallel', async () => {
    const {importRows, listRecords} = await createEditorBackend();

    const results = await Promise.all([
      importRows('jobs', [buildJob()]),
      importRows('jobs', [buildJob()]),
    ]);

    expect(results.map(result => result.createdCount).sort()).toEqual([0, 1]);
    expect(await listRecords('jobs')).toHaveLength(1);
  });

  it("does not overwrite the record that a row's id names", async () => {
    const {importRows, saveContent, listRecords} = await createEditorBackend();
    const job = await saveContent('jobs', buildJob({title: 'Stored'}));

    await importRows('jobs', [{...job, title: 'Imported'}]);

    expect(await listRecords('jobs')).toMatchObject([{title: 'Imported'}, job]);
  });

  it('rejects more than 10,000 rows with invalid-request', async () => {
    const {importRows} = await createEditorBackend();

    await expect(
      importRows(
        'jobs',
        Array.from({length: 10_001}, () => ({})),
      ),
    ).rejects.toMatchObject(
      buildRefusal('invalid-request', {field: 'rows', limit: 10_000}),
    );
  });
});
