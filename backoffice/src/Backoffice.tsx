import {CssBaseline} from '@mui/material';
import {CONTENT_COLLECTION_NAMES} from '@zuckerl/contracts';
import {lazy, Suspense, type PropsWithChildren, type ReactElement} from 'react';
import {
  AdminContext,
  CoreAdminUI,
  CustomRoutes,
  localStorageStore,
  Notification,
  Resource,
  type AdminProps,
  type Store,
} from 'react-admin';
import {Outlet, Route} from 'react-router-dom';
import {AccountDeletionPage} from './features/accountDeletion';
import {
  RoleGate,
  SIGN_OUT_PATH,
  SignInPage,
  SignOutRedirect,
} from './features/auth';
import {ContentFormPage, ContentListPage} from './features/content';
import {DashboardPage} from './features/dashboard';
import {ContestEntriesPage} from './features/draws';
import {ImportPage} from './features/imports';
import {PushRoutes} from './features/pushes';
import {ScannerPage} from './features/scanner';
import {SetPasswordPage, StaffPage} from './features/staff';
import {LanguageProvider} from './i18n/LanguageProvider';
import {CrashPage} from './layout/CrashPage';
import {NotFoundPage} from './layout/NotFoundPage';
import {PageSpinner} from './shared/components/PageSpinner';
import {darkTheme, lightTheme} from './theme/themes';

const EditorLayout = lazy(() => import('./layout/EditorLayout'));

/** react-admin resets its store on sign-out, which would discard the language and the theme. */
const preferenceStore: Store = {...localStorageStore(), reset: () => undefined};

type BackofficeProps = Pick<
  AdminProps,
  'authProvider' | 'dataProvider' | 'queryClient'
>;

export function Backoffice(providers: BackofficeProps): ReactElement {
  return (
    <AdminContext
      {...providers}
      store={preferenceStore}
      theme={lightTheme}
      darkTheme={darkTheme}>
      <LanguageProvider>
        <CssBaseline enableColorScheme />
        <Pages />
        {/* At the bottom, a notification would cover a form's save buttons. */}
        <Notification anchorOrigin={{vertical: 'top', horizontal: 'center'}} />
      </LanguageProvider>
    </AdminContext>
  );
}

function Pages(): ReactElement {
  return (
    <CoreAdminUI
      disableTelemetry
      layout={GatedEditorLayout}
      loginPage={SignInPage}
      loading={PageSpinner}
      catchAll={NotFoundPage}
      error={CrashPage}
      dashboard={DashboardPage}>
      {CONTENT_COLLECTION_NAMES.map(name => (
        <Resource
          key={name}
          name={name}
          list={<ContentListPage collectionName={name} />}
          create={<ContentFormPage collectionName={name} />}
          edit={<ContentFormPage collectionName={name} />}
        />
      ))}
      <CustomRoutes>
        <Route path="/contests/:id/entries" element={<ContestEntriesPage />} />
        <Route path="/pushes/*" element={<PushRoutes />} />
        <Route path="/import" element={<ImportPage />} />
        <Route path="/staff" element={<StaffPage />} />
      </CustomRoutes>
      <CustomRoutes noLayout>
        <Route
          element={
            <Suspense fallback={<PageSpinner />}>
              <Outlet />
            </Suspense>
          }>
          <Route
            path="/scanner"
            element={
              <RoleGate requiredRole="partner">
                <ScannerPage />
              </RoleGate>
            }
          />
          <Route path="/set-password" element={<SetPasswordPage />} />
          <Route path="/delete-account" element={<AccountDeletionPage />} />
          <Route path={SIGN_OUT_PATH} element={<SignOutRedirect />} />
        </Route>
      </CustomRoutes>
    </CoreAdminUI>
  );
}

function GatedEditorLayout({children}: PropsWithChildren): ReactElement {
  return (
    <RoleGate requiredRole="editor">
      <Suspense fallback={<PageSpinner />}>
        <EditorLayout>{children}</EditorLayout>
      </Suspense>
    </RoleGate>
  );
}
