import PersonOutline from '@mui/icons-material/PersonOutline';
import {Alert, Avatar, Button, Stack, Typography} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {signOut} from 'firebase/auth';
import {useState, type ReactElement} from 'react';
import {useApi, useFirebaseAuth} from '../../shared/api/servicesContext';
import {ErrorAlert} from '../../shared/components/ErrorAlert';
import {PublicPage} from '../../shared/components/PublicPage';
import {useMessages} from '../../shared/i18n/useMessages';
import {createAccountDeleter} from './createAccountDeleter';
import {DeletionScope} from './DeletionScope';
import type {VerifiedAccount} from './verifiedAccount';

interface ConfirmationStepProps {
  account: VerifiedAccount;
  onDeleted: () => void;
  onCancel: () => void;
}

export function ConfirmationStep({
  account,
  onDeleted,
  onCancel,
}: ConfirmationStepProps): ReactElement {
  const translate = useMessages();
  const api = useApi();
  const auth = useFirebaseAuth();
  const [deleteAccount] = useState(() => createAccountDeleter(api));
  const {mutate, error, isPending} = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => signOut(auth).then(onDeleted),
  });

  return (
    <PublicPage
      title={translate('accountDeletion.confirmation.title')}
      description={translate('accountDeletion.confirmation.description')}>
      <Stack direction="row" sx={{alignItems: 'center', gap: 1.5}}>
        <Avatar
          sx={{bgcolor: 'brand.primaryContainer', color: 'brand.primaryText'}}>
          <PersonOutline />
        </Avatar>
        <Typography variant="subtitle1" sx={{overflowWrap: 'anywhere'}}>
          {account.address}
        </Typography>
      </Stack>
      {account.wasPasswordRemoved && (
        <Alert severity="info">
          {translate('accountDeletion.code.passwordRemoved')}
        </Alert>
      )}
      <DeletionScope />
      <ErrorAlert
        error={error}
        reasonMessages={{
          'last-editor': translate('accountDeletion.confirmation.lastEditor'),
        }}
      />
      <Button
        variant="contained"
        color="error"
        size="large"
        loading={isPending}
        onClick={() => mutate()}>
        {translate('accountDeletion.confirmation.confirm')}
      </Button>
      <Button
        disabled={isPending}
        onClick={() => signOut(auth).then(onCancel)}
        sx={{mt: -1}}>
        {translate('common.cancel')}
      </Button>
    </PublicPage>
  );
}
