import '@/shared/styles/unistyles';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {FUNCTIONS_REGION} from '@zuckerl/contracts';
import {initializeApp} from 'firebase/app';
import {getReactNativePersistence, initializeAuth} from 'firebase/auth';
import {getFunctions} from 'firebase/functions';
import {createDeviceServices} from '@/native/deviceServices';
import {createFirebaseServices} from '@/native/firebaseServices';
import {
  readFirebaseOptions,
  readOperatorLinks,
} from '@/native/releaseConfiguration';
import {registerApp} from '@/registerApp';

const firebaseApp = initializeApp(readFirebaseOptions());
const auth = initializeAuth(firebaseApp, {
  persistence: getReactNativePersistence(AsyncStorage),
});

registerApp({
  ...createDeviceServices(),
  ...createFirebaseServices(auth, getFunctions(firebaseApp, FUNCTIONS_REGION)),
  operatorLinks: readOperatorLinks(),
});
