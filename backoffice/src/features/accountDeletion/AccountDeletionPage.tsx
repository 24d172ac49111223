import {Box} from '@mui/material';
import {useState, type ReactElement} from 'react';
import {PublicPage} from '../../shared/components/PublicPage';
import {useMessages} from '../../shared/i18n/useMessages';
import candyUrl from '../../shared/illustrations/candy.webp';
import {ConfirmationStep} from './ConfirmationStep';
import {SignInStep} from './SignInStep';
import type {VerifiedAccount} from './verifiedAccount';

/** Always asks for a sign-in, even when the browser already has a session. */
export default function AccountDeletionPage(): ReactElement {
  const translate = useMessages();
  const [account, setAccount] = useState<VerifiedAccount | null>(null);
  const [isDeleted, setIsDeleted] = useState(false);

  if (isDeleted) {
    return (
      <PublicPage
        title={translate('accountDeletion.done.title')}
        description={translate('accountDeletion.done.description')}>
        <Box
          sx={{
            display: 'flex',
            alignSelf: 'center',
            p: 3,
            borderRadius: '50%',
            bgcolor: 'brand.primaryContainer',
          }}>
          <img src={candyUrl} alt="" width={112} height={112} />
        </Box>
      </PublicPage>
    );
  }
  return account ? (
    <ConfirmationStep
      account={account}
      onDeleted={() => setIsDeleted(true)}
      onCancel={() => setAccount(null)}
    />
  ) : (
    <SignInStep onSignIn={setAccount} />
  );
}
