import type {Endpoints} from '../core/endpoint';

export const careerEndpoints = {} satisfies Partial<Endpoints>;
