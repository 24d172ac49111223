import type {Endpoints} from '../core/endpoint';
import {redeemOffer} from './redeem';
import {
  getRedemption,
  listRedemptions,
  listTodaysScans,
} from './redemptionQueries';
import {scanRedemption} from './scanRedemption';

export const redemptionEndpoints = {
  redeem: {handleRequest: redeemOffer},
  getRedemption: {handleRequest: getRedemption},
  listRedemptions: {handleRequest: listRedemptions},
  scanRedemption: {handleRequest: scanRedemption},
  listTodaysScans: {handleRequest: listTodaysScans},
} satisfies Partial<Endpoints>;
