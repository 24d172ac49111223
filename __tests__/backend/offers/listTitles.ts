import type {CallableInput} from '@zuckerl/contracts';
import type {TestBackend, TestUser} from '../../support/testBackend';

/** The titles on the first page of `listOffers`, in Graz unless `request` names another city. */
export async function listTitles(
  backend: TestBackend,
  request: Partial<CallableInput<'listOffers'>> = {},
  user?: TestUser,
): Promise<string[]> {
  const {items} = await backend.call(
    'listOffers',
    {cityId: 'graz', ...request},
    user,
  );
  return items.map(offer => offer.title);
}
