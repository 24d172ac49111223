import {createCallableFunctions} from './core/callableFunctions';
import {endpoints} from './endpoints';
import {getImage} from './images/getImage';

/** Every deployed function by name. */
export const cloudFunctions = {
  ...createCallableFunctions(endpoints),
  getImage,
};
