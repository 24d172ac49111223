import type {Endpoints} from '../core/endpoint';
import {getContentRecord} from './getContentRecord';
import {importContent} from './importContent';
import {listContentRecords} from './listContentRecords';
import {saveContent} from './saveContent';

export const contentEndpoints = {
  saveContent: {handleRequest: saveContent},
  getContentRecord: {handleRequest: getContentRecord},
  listContentRecords: {handleRequest: listContentRecords, memory: '512MiB'},
  importContent: {
    handleRequest: importContent,
    memory: '512MiB',
    timeoutSeconds: 300,
  },
} satisfies Partial<Endpoints>;
