import type {Endpoints} from '../core/endpoint';
import {getProgramme} from './getProgramme';
import {listProgrammes} from './listProgrammes';

export const educationEndpoints = {
  listProgrammes: {handleRequest: listProgrammes, memory: '512MiB'},
  getProgramme: {handleRequest: getProgramme},
} satisfies Partial<Endpoints>;
