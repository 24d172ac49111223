import type {Endpoints} from '../core/endpoint';

export const cityEndpoints = {} satisfies Partial<Endpoints>;
