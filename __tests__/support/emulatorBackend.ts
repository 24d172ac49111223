// Test data for tests that reach the backend over HTTP. They share one emulator project.
import type {
  ContentCollectionName,
  ContentInput,
  ContentRecords,
  Offer,
} from '@zuckerl/contracts';
import {
  createEmulatorClient,
  type AccountOptions,
  type EmulatorAccount,
} from '../../dev/emulators/emulatorClient';
import {LOOPBACK_HOST} from '../../dev/environments';
import {
  buildOffer,
  buildPartner,
  createUniqueEmail,
  createUniqueText,
} from './builders';
import {TEST_PORTS} from './testPorts';

export const emulatorClient = createEmulatorClient(LOOPBACK_HOST, TEST_PORTS);

let editorPromise: Promise<EmulatorAccount> | undefined;
const createdRecords: {
  collectionName: ContentCollectionName;
  recordId: string;
}[] = [];

export function createAccount(
  options: Partial<AccountOptions> = {},
): Promise<EmulatorAccount> {
  return emulatorClient.createAccount({
    email: createUniqueEmail(),
    password: 'correct-password',
    ...options,
  });
}

export function getEditor(): Promise<EmulatorAccount> {
  editorPromise ??= createAccount({role: 'editor'});
  return editorPromise;
}

export async function saveContent<Name extends ContentCollectionName>(
  collectionName: Name,
  record: ContentInput<Name>,
): Promise<ContentRecords[Name]> {
  const editor = await getEditor();
  const savedRecord = await editor.call('saveContent', {
    collectionName,
    record,
  });
  if (savedRecord.revision === 1) {
    createdRecords.push({collectionName, recordId: savedRecord.id});
  }
  return savedRecord as ContentRecords[Name];
}

/** Creates a partner and its offer, with a unique title and published now, so that it is listed first. */
export async function createOffer({
  partnerName = 'Forno',
  ...overrides
}: Partial<ContentInput<'offers'>> & {
  partnerName?: string;
} = {}): Promise<Offer> {
  const partnerId =
    overrides.partnerId ??
    (await saveContent('partners', buildPartner({name: partnerName}))).id;
  return saveContent(
    'offers',
    buildOffer({
      title: createUniqueText('Offer'),
      publishedAt: new Date().toISOString(),
      ...overrides,
      partnerId,
    }),
  );
}

/** Runs after each test, so that one test's records do not fill another test's first page. */
export async function archiveCreatedContent(): Promise<void> {
  for (const {collectionName, recordId} of createdRecords.splice(0).reverse()) {
    const editor = await getEditor();
    const record = await editor.call('getContentRecord', {
      collectionName,
      recordId,
    });
    await editor.call('saveContent', {
      collectionName,
      record: {...record, isArchived: true},
    });
  }
}
