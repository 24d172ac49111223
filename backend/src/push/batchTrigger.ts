import {FUNCTIONS_REGION} from '@zuckerl/contracts';
import {onDocumentCreated} from 'firebase-functions/firestore';
import type {SecretName} from '../core/configuration';
import {createServerContext} from '../core/serverContext';
import {getDefaultEnvironment} from '../core/serverEnvironment';
import {BATCH_TIMEOUT_SECONDS} from './campaignStore';
import {deliverBatch} from './deliverBatch';

const secrets: SecretName[] = ['PUSH_RELAY_SECRET'];

export const deliverPushBatch = onDocumentCreated(
  {
    document: 'pushBatches/{batchId}',
    region: FUNCTIONS_REGION,
    timeoutSeconds: BATCH_TIMEOUT_SECONDS,
    secrets,
  },
  ({params}) =>
    deliverBatch(
      createServerContext(getDefaultEnvironment(), secrets),
      params.batchId,
    ),
);
