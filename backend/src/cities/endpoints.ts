import type {Endpoints} from '../core/endpoint';
import {listCities} from './listCities';

export const cityEndpoints = {
  listCities: {handleRequest: listCities},
} satisfies Partial<Endpoints>;
