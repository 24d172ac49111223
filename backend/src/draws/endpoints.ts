import type {Endpoints} from '../core/endpoint';
import {drawWinners, redrawWinner} from './drawWinners';
import {getDraw} from './getDraw';
import {listEntrants} from './listEntrants';
import {notifyWinners} from './notifyWinners';
import {setEntriesExcluded} from './setEntriesExcluded';

type EndpointOptions = Omit<Endpoints['drawWinners'], 'handleRequest'>;

const mailOptions: EndpointOptions = {
  secrets: ['SMTP_URL'],
  timeoutSeconds: 300,
};
/** A draw holds a reference to every entry of the contest in memory. */
const drawOptions: EndpointOptions = {...mailOptions, memory: '1GiB'};

export const drawEndpoints = {
  listEntrants: {handleRequest: listEntrants},
  setEntriesExcluded: {handleRequest: setEntriesExcluded},
  getDraw: {handleRequest: getDraw},
  drawWinners: {handleRequest: drawWinners, ...drawOptions},
  redrawWinner: {handleRequest: redrawWinner, ...drawOptions},
  notifyWinners: {handleRequest: notifyWinners, ...mailOptions},
} satisfies Partial<Endpoints>;
