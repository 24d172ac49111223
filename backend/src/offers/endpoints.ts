import type {Endpoints} from '../core/endpoint';

export const offerEndpoints = {} satisfies Partial<Endpoints>;
