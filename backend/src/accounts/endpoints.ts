import type {Endpoints} from '../core/endpoint';
import {deleteAccount} from './deleteAccount';
import {exportAccountData} from './exportAccountData';

export const accountEndpoints = {
  deleteAccount: {handleRequest: deleteAccount},
  exportAccountData: {handleRequest: exportAccountData},
} satisfies Partial<Endpoints>;
