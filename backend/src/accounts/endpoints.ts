import type {Endpoints} from '../core/endpoint';

export const accountEndpoints = {} satisfies Partial<Endpoints>;
