import type {Endpoints} from '../core/endpoint';

export const pollEndpoints = {} satisfies Partial<Endpoints>;
