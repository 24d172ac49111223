import {createCallableFunctions} from './core/callableFunctions';
import {endpoints} from './endpoints';

/** Every deployed function by name. */
export const cloudFunctions = {
  ...createCallableFunctions(endpoints),
};
