import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import {createMailSender, type MailSender} from '../mail/mailSender';
import {createPushSender, type PushSender} from '../push/pushSender';
import {
  createConfiguration,
  type Configuration,
  type EnvironmentVariables,
  type SecretName,
} from './configuration';

export interface FirebaseServices {
  firestore: Firestore;
  auth: Auth;
}

/** What a process provides to all of its functions. */
export interface ServerEnvironment extends FirebaseServices {
  getCurrentTime: () => Date;
  variables: EnvironmentVariables;
}

export interface ServerContext extends Omit<ServerEnvironment, 'variables'> {
  configuration: Configuration;
  mailSender: MailSender;
  pushSender: PushSender;
}

export function createServerContext(
  {variables, ...services}: ServerEnvironment,
  declaredSecrets: SecretName[] = [],
): ServerContext {
  const configuration = createConfiguration(variables, declaredSecrets);
  return {
    ...services,
    configuration,
    mailSender: createMailSender(configuration),
    pushSender: createPushSender(configuration),
  };
}
