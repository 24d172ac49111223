import type {ApiClient, Coordinates, Language} from '@zuckerl/contracts';
import {createContext, useContext, type ComponentType} from 'react';
import type {TextInputProps} from 'react-native';
import type {AuthGateway} from './authGateway';
import type {DateTimePickerProps} from './dateTimePicker';
import type {MapCanvasProps} from './mapCanvas';
import type {NotificationServices} from './notificationServices';
import type {PasskeyGateway} from './passkeyGateway';
import type {PermissionGateway} from './permissionGateway';
import type {Unsubscribe} from './subscription';

export interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface OperatorLinks {
  storeUrl: string;
  imprintUrl: string;
  privacyUrl: string;
  termsUrl: string;
}

/** Everything that the app needs from the phone and the server. An entry point creates it. */
export interface AppServices extends NotificationServices {
  authGateway: AuthGateway;
  apiClient: ApiClient;
  passkeyGateway: PasskeyGateway;
  operatorLinks: OperatorLinks;
  locationPermission: PermissionGateway;
  /** Resolves to null when the phone has no position. */
  getCoordinates: () => Promise<Coordinates | null>;
  /** Reports the current state and each change. */
  onConnectivityChange: (
    listener: (isConnected: boolean) => void,
  ) => Unsubscribe;
  getDeviceLanguage: () => Language;
  /** Makes system dialogs, pickers and the keyboard follow the app's appearance. */
  setSystemAppearance: (appearance: 'system' | 'light' | 'dark') => void;
  showSnackbar: (text: string, action?: SnackbarAction) => void;
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  copyText: (text: string) => void;
  shareText: (text: string) => Promise<void>;
  openBrowser: (url: string) => Promise<void>;
  openDirections: (destination: Coordinates & {name: string}) => Promise<void>;
  openSystemSettings: () => void;
  /** Keeps the screen awake at full brightness until the returned function is called. */
  keepScreenBright: () => Unsubscribe;
  playSuccessHaptics: () => void;
  MapCanvas: ComponentType<MapCanvasProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SheetTextInput: ComponentType<TextInputProps>;
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) {
    throw new Error('useServices requires an AppServicesContext provider');
  }
  return services;
}
