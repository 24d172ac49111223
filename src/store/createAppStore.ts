import {combineReducers, configureStore, type Store} from '@reduxjs/toolkit';
import {persistStore, type Persistor} from 'redux-persist';
import {savedOffersSlice, savedOffersStorageFormat} from '@/features/Offers';
import {pushSlice, pushStorageFormat} from '@/features/Push';
import {
  issuedCodesSlice,
  issuedCodesStorageFormat,
} from '@/features/Redemptions';
import {tasksSlice, tasksStorageFormat} from '@/features/Todo';
import {networkSlice} from '@/shared/api/networkSlice';
import {
  preferencesSlice,
  preferencesStorageFormat,
} from '@/shared/preferences/preferencesSlice';
import {
  sessionSlice,
  sessionStorageFormat,
} from '@/shared/session/sessionSlice';
import {
  setStorageFault,
  storageFaultSlice,
} from '@/shared/storage/storageFaultSlice';
import {persistSlice, type FaultListener} from './persistSlice';

export function createAppStore(): {store: Store; persistor: Persistor} {
  const reportFault: FaultListener = (storageKey, fault) => {
    store.dispatch(setStorageFault({storageKey, fault}));
  };

  const reducer = combineReducers({
    network: networkSlice.reducer,
    storageFaults: storageFaultSlice.reducer,
    session: persistSlice(
      sessionSlice.reducer,
      sessionStorageFormat,
      reportFault,
    ),
    preferences: persistSlice(
      preferencesSlice.reducer,
      preferencesStorageFormat,
      reportFault,
    ),
    savedOffers: persistSlice(
      savedOffersSlice.reducer,
      savedOffersStorageFormat,
      reportFault,
    ),
    issuedCodes: persistSlice(
      issuedCodesSlice.reducer,
      issuedCodesStorageFormat,
      reportFault,
    ),
    tasks: persistSlice(tasksSlice.reducer, tasksStorageFormat, reportFault),
    push: persistSlice(pushSlice.reducer, pushStorageFormat, reportFault),
  });
  const store = configureStore({
    reducer,
    // redux-persist's actions carry functions, and both checks walk every task on each action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({serializableCheck: false, immutableCheck: false}),
  });
  return {store, persistor: persistStore(store)};
}
