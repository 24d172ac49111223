import type {Endpoints} from '../core/endpoint';

export const trendEndpoints = {} satisfies Partial<Endpoints>;
