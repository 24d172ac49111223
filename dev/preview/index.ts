import '@/shared/styles/unistyles';
import {browserLocalPersistence} from 'firebase/auth';
import {registerApp} from '@/registerApp';
import {getActiveEnvironment} from '../emulators/activeEnvironment';
import {createEmulatorServices} from '../emulators/emulatorServices';
import {operatorLinks} from '../standIns/operatorLinks';
import {createRelayPushGateway} from '../standIns/relayPushGateway';
import {createBrowserServices} from './browserServices';
import {needsPhoneFrame, renderPhoneFrame} from './phoneFrame';

if (needsPhoneFrame()) {
  renderPhoneFrame();
} else {
  const environment = getActiveEnvironment();
  registerApp({
    ...createBrowserServices(),
    ...createEmulatorServices(environment, browserLocalPersistence),
    pushGateway: createRelayPushGateway(environment),
    operatorLinks,
  });
}
