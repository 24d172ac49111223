import type {Endpoints} from '../core/endpoint';
import {listTrendItems} from './listTrendItems';

export const trendEndpoints = {
  listTrendItems: {handleRequest: listTrendItems},
} satisfies Partial<Endpoints>;
