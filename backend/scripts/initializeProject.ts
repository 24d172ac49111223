import {BUNDLED_CITIES} from '@zuckerl/contracts';
import {getContentCollection, writeContent} from '../src/content/contentStore';
import type {ServerEnvironment} from '../src/core/serverContext';
import {assignRole} from '../src/staff/assignRole';
import {findOrCreateInvitee} from '../src/staff/inviteStaff';

interface InitializationResult {
  addedCityCount: number;
  /** Leads to Firebase's own page, so it works before the back office is deployed. */
  setPasswordUrl: string;
}

function addMissingCities({
  firestore,
  getCurrentTime,
}: ServerEnvironment): Promise<number> {
  return firestore.runTransaction(async transaction => {
    const {docs} = await transaction.get(
      getContentCollection(firestore, 'cities').select(),
    );
    const storedIds = new Set(docs.map(({id}) => id));
    const missingCities = BUNDLED_CITIES.filter(
      ({id}) => !storedIds.has(id),
    ).map(city => ({
      ...city,
      publishedAt: getCurrentTime().toISOString(),
      isArchived: false,
      revision: 1,
    }));
    await writeContent(firestore, transaction, 'cities', missingCities);
    return missingCities.length;
  });
}

/** Publishes the bundled cities and appoints an editor. A repeated run keeps the editors' changes. */
export async function initializeProject(
  environment: ServerEnvironment,
  editorEmail: string,
): Promise<InitializationResult> {
  const user = await findOrCreateInvitee(environment, editorEmail);
  await assignRole(environment, {user, role: 'editor'});
  return {
    addedCityCount: await addMissingCities(environment),
    setPasswordUrl:
      await environment.auth.generatePasswordResetLink(editorEmail),
  };
}
