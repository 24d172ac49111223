import type {Endpoints} from '../core/endpoint';
import {getStatistics} from './getStatistics';

export const statisticsEndpoints = {
  getStatistics: {handleRequest: getStatistics, memory: '512MiB'},
} satisfies Partial<Endpoints>;
