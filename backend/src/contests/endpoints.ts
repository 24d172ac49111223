import type {Endpoints} from '../core/endpoint';
import {enterContest} from './enterContest';
import {getContest} from './getContest';
import {listContestEntries} from './listContestEntries';
import {listContests} from './listContests';

export const contestEndpoints = {
  listContests: {handleRequest: listContests},
  getContest: {handleRequest: getContest},
  enterContest: {handleRequest: enterContest},
  listContestEntries: {handleRequest: listContestEntries},
} satisfies Partial<Endpoints>;
