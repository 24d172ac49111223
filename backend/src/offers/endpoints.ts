import type {Endpoints} from '../core/endpoint';
import {getOffer} from './getOffer';
import {listOffers} from './listOffers';

export const offerEndpoints = {
  listOffers: {handleRequest: listOffers, memory: '512MiB'},
  getOffer: {handleRequest: getOffer},
} satisfies Partial<Endpoints>;
