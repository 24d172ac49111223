import {createAccountDeleter} from '../../../backoffice/src/features/accountDeletion/createAccountDeleter';
import {
  buildNetworkError,
  buildRefusal,
  createStubApi,
} from '../../support/stubApi';

it('succeeds when the retry of an unanswered request finds the account gone', async () => {
  const respond = jest
    .fn()
    .mockRejectedValueOnce(buildNetworkError())
    .mockRejectedValue(buildRefusal({reason: 'unauthenticated'}));
  const deleteAccount = createAccountDeleter(createStubApi(respond));
  await expect(deleteAccount()).rejects.toMatchObject({reason: 'offline'});

  await expect(deleteAccount()).resolves.toBeUndefined();
});

it('does not report an ended session as a deletion', async () => {
  const respond = jest
    .fn()
    .mockRejectedValue(buildRefusal({reason: 'unauthenticated'}));

  await expect(
    createAccountDeleter(createStubApi(respond))(),
  ).rejects.toMatchObject({reason: 'unauthenticated'});
});
