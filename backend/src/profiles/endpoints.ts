import type {Endpoints} from '../core/endpoint';

export const profileEndpoints = {} satisfies Partial<Endpoints>;
