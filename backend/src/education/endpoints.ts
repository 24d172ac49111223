import type {Endpoints} from '../core/endpoint';

export const educationEndpoints = {} satisfies Partial<Endpoints>;
