import type {Endpoints} from '../core/endpoint';

export const redemptionEndpoints = {} satisfies Partial<Endpoints>;
