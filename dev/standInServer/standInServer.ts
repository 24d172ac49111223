import {createServer, type Server} from 'node:http';
import path from 'node:path';
import express from 'express';
import {createPushRelay} from './pushRelay';

export const COVER_DIRECTORY = path.resolve(__dirname, '../covers');

/** Serves the demo covers and the stand-in push relay. */
export function createStandInServer(relaySecret: string): Server {
  const app = express();
  const server = createServer(app);
  app.use(
    '/covers',
    express.static(COVER_DIRECTORY, {
      maxAge: '1h',
      setHeaders: response =>
        response.setHeader('Access-Control-Allow-Origin', '*'),
    }),
  );
  app.use(createPushRelay(server, relaySecret));
  return server;
}
