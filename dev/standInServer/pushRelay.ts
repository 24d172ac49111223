import {EventEmitter} from 'node:events';
import type {Server} from 'node:http';
import express, {type Router} from 'express';
import {WebSocketServer} from 'ws';
import {array, number, object, string, ValidationError} from 'yup';

const IOS_PLATFORM = 1;
const ANDROID_PLATFORM = 2;

const notificationSchema = object({
  tokens: array(string().required()).min(1).required(),
  platform: number().oneOf([IOS_PLATFORM, ANDROID_PLATFORM]).required(),
  title: string().required(),
  message: string().required(),
  // data.body is an object for iOS and a JSON string for Android.
  data: object({body: object({deepLink: string().required()}).json()}),
});

const pushRequestSchema = object({
  notifications: array(notificationSchema).min(1).required(),
});

function getEventName(token: string): string {
  return `push:${token}`;
}

/**
 * Answers `POST /api/push` like Gorush in sync mode, and forwards each notification to the
 * WebSocket clients of `server` at `/push?token=<token>`. A token without a client is no failure,
 * like a phone that is switched off.
 */
export function createPushRelay(server: Server, secret: string): Router {
  const pushEmitter = new EventEmitter();

  new WebSocketServer({server, path: '/push'}).on(
    'connection',
    (socket, {url = ''}) => {
      const {searchParams} = new URL(url, 'ws://relay.invalid');
      const eventName = getEventName(searchParams.get('token') ?? '');
      const forwardPush = (payload: string): void => socket.send(payload);
      pushEmitter.on(eventName, forwardPush);
      socket.on('close', () => pushEmitter.off(eventName, forwardPush));
      socket.on('error', console.error);
    },
  );

  return express
    .Router()
    .post('/api/push', express.json({limit: '1mb'}), (request, response) => {
      if (request.get('Authorization') !== `Bearer ${secret}`) {
        response
          .status(401)
          .json({code: 401, message: 'the bearer secret is missing or wrong'});
        return;
      }
      try {
        const {notifications} = pushRequestSchema.validateSync(request.body);
        for (const {tokens, title, message, data} of notifications) {
          const payload = JSON.stringify({
            title,
            message,
            deepLink: data.body.deepLink,
          });
          tokens.forEach(token =>
            pushEmitter.emit(getEventName(token), payload),
          );
        }
        const counts = notifications.flatMap(({tokens}) => tokens).length;
        response.json({success: 'ok', counts, logs: []});
      } catch (error) {
        if (!(error instanceof ValidationError)) {
          throw error;
        }
        response.status(400).json({code: 400, message: error.message});
      }
    });
}
