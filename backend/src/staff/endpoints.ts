import type {Endpoints} from '../core/endpoint';

export const staffEndpoints = {} satisfies Partial<Endpoints>;
