import type {ReactElement} from 'react';
import {useMessages} from '../i18n/useMessages';
import {FormTextField} from './FormTextField';

/** The fields of a form that `credentialsSchema` validates. */
export function CredentialFields({
  autoFocus = false,
}: {
  autoFocus?: boolean;
}): ReactElement {
  const translate = useMessages();

  return (
    <>
      <FormTextField
        name="email"
        type="email"
        autoComplete="username"
        autoFocus={autoFocus}
        label={translate('common.email')}
      />
      <FormTextField
        name="password"
        type="password"
        autoComplete="current-password"
        label={translate('common.password')}
      />
    </>
  );
}
