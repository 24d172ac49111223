import type {ApiClient, ImportKind} from '@zuckerl/contracts';
import type {ImportRow} from './parser/importRow';

/** An offer's branches are one document, so they are sent together and stored all or none. */
const CHUNK_ROW_COUNTS: Record<ImportKind, number> = {
  branches: Infinity,
  jobs: 250,
  programmes: 250,
};

export interface ImportTarget {
  kind: ImportKind;
  /** The offer that receives branches; empty for the other kinds. */
  offerId: string;
}

export interface ImportRequest extends ImportTarget {
  rows: ImportRow[];
  /** Null imports drafts. Branches ignore it. */
  publishedAt: string | null;
}

/** `createdCount + duplicateCount + rejectedRows.length` equals `processedCount`. */
export interface ImportProgress {
  processedCount: number;
  createdCount: number;
  duplicateCount: number;
  rejectedRows: ImportRow[];
}

export const INITIAL_PROGRESS: ImportProgress = {
  processedCount: 0,
  createdCount: 0,
  duplicateCount: 0,
  rejectedRows: [],
};

async function sendNextChunk(
  api: ApiClient,
  {kind, offerId, rows, publishedAt}: ImportRequest,
  progress: ImportProgress,
): Promise<ImportProgress> {
  const chunk = rows.slice(
    progress.processedCount,
    progress.processedCount + CHUNK_ROW_COUNTS[kind],
  );
  const result = await api.call('importContent', {
    kind,
    offerId,
    rows: chunk
      .filter(row => row.issues.length === 0)
      .map(({rowNumber, record}) => ({
        rowNumber,
        record: {...record, publishedAt},
      })),
  });
  const rejectedRows = chunk
    .map(row => ({
      ...row,
      issues: [
        ...row.issues,
        ...result.rejectedRows.filter(
          ({rowNumber}) => rowNumber === row.rowNumber,
        ),
      ],
    }))
    .filter(row => row.issues.length > 0);
  return {
    processedCount: progress.processedCount + chunk.length,
    createdCount: progress.createdCount + result.createdCount,
    duplicateCount: progress.duplicateCount + result.duplicateCount,
    rejectedRows: [...progress.rejectedRows, ...rejectedRows],
  };
}

/** Imports the rows after `startProgress`. After a failure, pass the last reported progress to resume. */
export async function sendRows(
  api: ApiClient,
  request: ImportRequest,
  startProgress: ImportProgress,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportProgress> {
  let progress = startProgress;
  while (progress.processedCount < request.rows.length) {
    progress = await sendNextChunk(api, request, progress);
    onProgress(progress);
  }
  return progress;
}
