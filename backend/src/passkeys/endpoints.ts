import type {Endpoints} from '../core/endpoint';

export const passkeyEndpoints = {} satisfies Partial<Endpoints>;
