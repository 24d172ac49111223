import {
  branchSchema,
  contentSchemas,
  type CallableInput,
  type ImportResult,
  type RefusalDetails,
} from '@zuckerl/contracts';
import type {HttpsError} from 'firebase-functions/https';
import type {AnyObjectSchema, InferType} from 'yup';
import {parseInput} from '../core/parseInput';
import type {ServerContext} from '../core/serverContext';
import {importBranches} from './importBranches';
import {importRecords} from './importRecords';

type ImportRequest = CallableInput<'importContent'>;

/** Validates each row and passes the valid ones to `storeInputs`, which returns how many were new. */
async function importRows<RowSchema extends AnyObjectSchema>(
  rows: ImportRequest['rows'],
  schema: RowSchema,
  storeInputs: (inputs: InferType<RowSchema>[]) => Promise<number>,
): Promise<ImportResult> {
  const inputs: InferType<RowSchema>[] = [];
  const rejectedRows: ImportResult['rejectedRows'] = [];
  for (const {rowNumber, record} of rows) {
    try {
      inputs.push(parseInput(schema, record));
    } catch (error) {
      const {
        field = '',
        rule = 'typeError',
        limit,
      } = (error as HttpsError).details as RefusalDetails;
      rejectedRows.push({rowNumber, field, rule, limit});
    }
  }
  const createdCount = await storeInputs(inputs);
  return {
    createdCount,
    duplicateCount: inputs.length - createdCount,
    rejectedRows,
  };
}

export function importContent(
  context: ServerContext,
  {kind, offerId, rows}: ImportRequest,
): Promise<ImportResult> {
  if (kind === 'branches') {
    // The request schema requires `offerId` for this kind.
    return importRows(rows, branchSchema, inputs =>
      importBranches(context.firestore, offerId as string, inputs),
    );
  }
  return importRows(rows, contentSchemas[kind], inputs =>
    importRecords(context, kind, inputs),
  );
}
