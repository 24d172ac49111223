import {useState, type ReactElement} from 'react';
import {useCallableQuery} from '../../shared/api/useCallable';
import {PublicPage} from '../../shared/components/PublicPage';
import {SegmentedControl} from '../../shared/components/SegmentedControl';
import {useMessages} from '../../shared/i18n/useMessages';
import {CodeSignIn} from './CodeSignIn';
import {DeletionScope} from './DeletionScope';
import {PasswordSignIn} from './PasswordSignIn';
import type {VerifiedAccount} from './verifiedAccount';

const SIGN_IN_METHODS = ['password', 'email', 'phone'] as const;

export function SignInStep({
  onSignIn,
}: {
  onSignIn: (account: VerifiedAccount) => void;
}): ReactElement {
  const translate = useMessages();
  const [method, setMethod] = useState('password');
  const {data} = useCallableQuery('getSignInMethods', {});
  const availableMethods = SIGN_IN_METHODS.filter(
    name => name !== 'phone' || data?.isPhoneAvailable,
  );

  return (
    <PublicPage
      title={translate('accountDeletion.title')}
      description={translate('accountDeletion.description')}>
      <SegmentedControl
        label={translate('accountDeletion.method')}
        choices={availableMethods.map(value => ({
          value,
          label: translate(`accountDeletion.methods.${value}`),
        }))}
        value={method}
        onChange={setMethod}
      />
      {method === 'email' || method === 'phone' ? (
        <CodeSignIn key={method} channel={method} onSignIn={onSignIn} />
      ) : (
        <PasswordSignIn onSignIn={onSignIn} />
      )}
      <DeletionScope />
    </PublicPage>
  );
}
