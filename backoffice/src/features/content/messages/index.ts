import {choiceMessages} from './choiceMessages';
import {collectionMessages} from './collectionMessages';
import {fieldMessages} from './fieldMessages';
import {hintMessages} from './hintMessages';
import {offerMessages} from './offerMessages';
import {pageMessages} from './pageMessages';
import {pollMessages} from './pollMessages';

export const contentCatalogs = [
  choiceMessages,
  collectionMessages,
  fieldMessages,
  hintMessages,
  offerMessages,
  pageMessages,
  pollMessages,
] as const;
