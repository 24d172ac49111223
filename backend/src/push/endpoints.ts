import type {Endpoints} from '../core/endpoint';

export const pushEndpoints = {} satisfies Partial<Endpoints>;
