import type {Endpoints} from '../core/endpoint';

export const contestEndpoints = {} satisfies Partial<Endpoints>;
