import type {Endpoints} from '../core/endpoint';
import {getCareerTip, listCareerTips} from './careerTips';
import {getJob, listJobs} from './jobs';

export const careerEndpoints = {
  listJobs: {handleRequest: listJobs},
  getJob: {handleRequest: getJob},
  listCareerTips: {handleRequest: listCareerTips},
  getCareerTip: {handleRequest: getCareerTip},
} satisfies Partial<Endpoints>;
