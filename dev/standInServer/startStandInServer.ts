import {promisify} from 'node:util';
import MailDev from 'maildev';
import {getActiveEnvironment} from '../emulators/activeEnvironment';
import {createBackendSecrets} from '../emulators/backendVariables';
import {LOOPBACK_HOST} from '../environments';
import {createStandInServer} from './standInServer';

async function startStandInServer(): Promise<void> {
  const {host, ports} = getActiveEnvironment();
  // A phone needs neither SMTP nor the inbox, so both stay on loopback.
  const inbox = new MailDev({
    ip: LOOPBACK_HOST,
    smtp: ports.smtp,
    web: ports.inbox,
    silent: true,
  });
  await promisify(inbox.listen.bind(inbox))();
  createStandInServer(createBackendSecrets(ports).PUSH_RELAY_SECRET).listen(
    ports.standIns,
    host,
  );
}

void startStandInServer();
