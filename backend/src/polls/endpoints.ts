import type {Endpoints} from '../core/endpoint';
import {castVote} from './castVote';
import {listPolls} from './listPolls';
import {getPollResults, getPollStatistics} from './pollResults';

export const pollEndpoints = {
  listPolls: {handleRequest: listPolls},
  vote: {handleRequest: castVote},
  getPollResults: {handleRequest: getPollResults},
  getPollStatistics: {handleRequest: getPollStatistics},
} satisfies Partial<Endpoints>;
