import '@/shared/styles/unistyles';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {getReactNativePersistence} from 'firebase/auth';
import {createDeviceServices} from '@/native/deviceServices';
import {registerApp} from '@/registerApp';
import {getActiveEnvironment} from '../emulators/activeEnvironment';
import {createEmulatorServices} from '../emulators/emulatorServices';
import {operatorLinks} from '../standIns/operatorLinks';
import {createRelayPushGateway} from '../standIns/relayPushGateway';

const environment = getActiveEnvironment();

registerApp({
  ...createDeviceServices(),
  ...createEmulatorServices(
    environment,
    getReactNativePersistence(AsyncStorage),
  ),
  pushGateway: createRelayPushGateway(environment),
  operatorLinks,
});
