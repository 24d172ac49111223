import type {Endpoints} from '../core/endpoint';

export const statisticsEndpoints = {} satisfies Partial<Endpoints>;
