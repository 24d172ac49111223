import type {Endpoints} from '../core/endpoint';

export const signInCodeEndpoints = {} satisfies Partial<Endpoints>;
