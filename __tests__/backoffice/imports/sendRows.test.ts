import type {CallableInput, ImportResult} from '@zuckerl/contracts';
import {
  INITIAL_PROGRESS,
  sendRows,
  type ImportRequest,
} from '../../../backoffice/src/features/imports/sendRows';
import {buildNetworkError, createStubApi} from '../../support/stubApi';

function buildRequest(
  rowCount: number,
  overrides: Partial<ImportRequest> = {},
): ImportRequest {
  const rows = Array.from({length: rowCount}, (_, index) => ({
    rowNumber: index + 2,
    record: {},
    issues: [],
  }));
  return {kind: 'jobs', offerId: '', publishedAt: null, rows, ...overrides};
}

function acceptRows({rows}: CallableInput<'importContent'>): ImportResult {
  return {createdCount: rows.length, duplicateCount: 0, rejectedRows: []};
}

it('reports progress after each chunk', async () => {
  const processedCounts: number[] = [];

  await sendRows(
    createStubApi(jest.fn(acceptRows)),
    buildRequest(600),
    INITIAL_PROGRESS,
    progress => processedCounts.push(progress.processedCount),
  );

  expect(processedCounts).toEqual([250, 500, 600]);
});

it('sends all branches in one request', async () => {
  const respond = jest.fn(acceptRows);

  await sendRows(
    createStubApi(respond),
    buildRequest(600, {kind: 'branches'}),
    INITIAL_PROGRESS,
    jest.fn(),
  );

  expect(respond).toHaveBeenCalledTimes(1);
});

it('counts every row as created, duplicate or rejected', async () => {
  const request = buildRequest(3);
  request.rows.push({
    rowNumber: 9,
    record: {},
    issues: [{field: 'title', rule: 'required'}],
  });
  const respond = jest.fn().mockResolvedValue({
    createdCount: 1,
    duplicateCount: 1,
    rejectedRows: [{rowNumber: 3, field: 'type', rule: 'oneOf'}],
  });

  const result = await sendRows(
    createStubApi(respond),
    request,
    INITIAL_PROGRESS,
    jest.fn(),
  );

  expect(result).toMatchObject({
    processedCount: 4,
    createdCount: 1,
    duplicateCount: 1,
    rejectedRows: [
      {rowNumber: 3, issues: [{rule: 'oneOf'}]},
      {rowNumber: 9, issues: [{rule: 'required'}]},
    ],
  });
});

it('resumes at the chunk that failed', async () => {
  const respond = jest
    .fn()
    .mockImplementation(acceptRows)
    .mockImplementationOnce(acceptRows)
    .mockRejectedValueOnce(buildNetworkError());
  const api = createStubApi(respond);
  const onProgress = jest.fn();
  await expect(
    sendRows(api, buildRequest(500), INITIAL_PROGRESS, onProgress),
  ).rejects.toMatchObject({reason: 'offline'});

  const result = await sendRows(
    api,
    buildRequest(500),
    onProgress.mock.lastCall[0],
    onProgress,
  );

  expect(result.createdCount).toBe(500);
  expect(respond).toHaveBeenCalledTimes(3);
});
