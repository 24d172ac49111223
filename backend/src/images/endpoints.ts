import type {Endpoints} from '../core/endpoint';
import {uploadImage} from './uploadImage';

export const imageEndpoints = {
  uploadImage: {handleRequest: uploadImage},
} satisfies Partial<Endpoints>;
