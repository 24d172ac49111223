import type {Endpoints} from '../core/endpoint';

export const drawEndpoints = {} satisfies Partial<Endpoints>;
