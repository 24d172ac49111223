import type {CallableInput, Programme} from '@zuckerl/contracts';
import {omitStorageFields} from '../content/contentStore';
import {readPublished} from '../content/visibility';
import type {ServerContext} from '../core/serverContext';

export async function getProgramme(
  context: ServerContext,
  {programmeId}: CallableInput<'getProgramme'>,
): Promise<Programme> {
  return omitStorageFields(
    await readPublished(context, 'programmes', programmeId),
  );
}
