import type {Endpoints} from '../core/endpoint';
import {getContentRecord} from './getContentRecord';
import {saveContent} from './saveContent';

export const contentEndpoints = {
  saveContent: {handleRequest: saveContent},
  getContentRecord: {handleRequest: getContentRecord},
} satisfies Partial<Endpoints>;
