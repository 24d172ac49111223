import {createCallableFunctions} from './core/callableFunctions';
import {endpoints} from './endpoints';
import {getImage} from './images/getImage';
import {deliverPushBatch} from './push/batchTrigger';

/** Every deployed function by name. */
export const cloudFunctions = {
  ...createCallableFunctions(endpoints),
  getImage,
  deliverPushBatch,
};
