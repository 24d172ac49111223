import {QueryClient} from '@tanstack/react-query';
import {StrictMode} from 'react';
import {createRoot} from 'react-dom/client';
import {Backoffice} from './Backoffice';
import {createAuthProvider, recheckRoleOnRefusal} from './features/auth';
import {createDataProvider} from './features/content';
import {
  createCallableClient,
  type FirebaseServices,
} from './shared/api/firebaseServices';
import {ServicesContext} from './shared/api/servicesContext';

export function renderBackoffice({auth, functions}: FirebaseServices): void {
  const rootElement = document.getElementById('root');
  if (!rootElement) {
    throw new Error('the document has no element with the id "root"');
  }
  // With networkMode "always" an offline call fails visibly instead of pausing.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false},
      mutations: {networkMode: 'always'},
    },
  });
  const api = recheckRoleOnRefusal(
    createCallableClient(functions),
    queryClient,
  );

  createRoot(rootElement).render(
    <StrictMode>
      <ServicesContext value={{api, auth}}>
        <Backoffice
          authProvider={createAuthProvider(auth, api)}
          dataProvider={createDataProvider(api)}
          queryClient={queryClient}
        />
      </ServicesContext>
    </StrictMode>,
  );
}
