import type {Endpoints} from '../core/endpoint';

export const imageEndpoints = {} satisfies Partial<Endpoints>;
