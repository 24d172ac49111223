import {Button, Stack, Typography} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {signInCodeField, type CallableInput} from '@zuckerl/contracts';
import {signInWithCustomToken} from 'firebase/auth';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {object} from 'yup';
import {createRequestId} from '../../shared/api/createRequestId';
import {useApi, useFirebaseAuth} from '../../shared/api/servicesContext';
import {useCallableMutation} from '../../shared/api/useCallable';
import {ErrorAlert} from '../../shared/components/ErrorAlert';
import {FormTextField} from '../../shared/forms/FormTextField';
import {PublicForm} from '../../shared/forms/PublicForm';
import {useSchemaResolver} from '../../shared/forms/useSchemaResolver';
import {useMessages} from '../../shared/i18n/useMessages';
import {useCountdown} from './useCountdown';
import {signInTemporarily, type VerifiedAccount} from './verifiedAccount';

const codeSchema = object({code: signInCodeField});

interface CodeVerificationFormProps {
  recipient: CallableInput<'requestSignInCode'>;
  resendAfterSeconds: number;
  onSignIn: (account: VerifiedAccount) => void;
  onBack: () => void;
}

export function CodeVerificationForm({
  recipient,
  resendAfterSeconds,
  onSignIn,
  onBack,
}: CodeVerificationFormProps): ReactElement {
  const translate = useMessages();
  const api = useApi();
  const auth = useFirebaseAuth();
  const {remainingSeconds, restartCountdown} = useCountdown(resendAfterSeconds);
  const [requestId] = useState(createRequestId);
  const form = useForm<{code: string}>({
    defaultValues: {code: ''},
    resolver: useSchemaResolver(codeSchema),
  });
  const verification = useMutation({
    async mutationFn({code}: {code: string}) {
      const {customToken, wasPasswordRemoved} = await api.call(
        'verifySignInCode',
        {...recipient, code, requestId},
      );
      const account = await signInTemporarily(auth, () =>
        signInWithCustomToken(auth, customToken),
      );
      return {...account, wasPasswordRemoved};
    },
    onSuccess: account => onSignIn(account),
  });
  const resend = useCallableMutation('requestSignInCode', {
    onSuccess() {
      restartCountdown();
      verification.reset();
      form.reset();
    },
  });

  return (
    <>
      <PublicForm
        form={form}
        submitLabel={translate('accountDeletion.continue')}
        isPending={verification.isPending}
        onSubmit={verification.mutate}>
        <Typography role="status" sx={{overflowWrap: 'anywhere'}}>
          {translate('accountDeletion.code.sent', {
            address: recipient.email ?? recipient.phone,
          })}
        </Typography>
        <FormTextField
          name="code"
          autoFocus
          autoComplete="one-time-code"
          label={translate('accountDeletion.code.label')}
          ruleMessages={{code: translate('accountDeletion.code.format')}}
          slotProps={{
            htmlInput: {
              inputMode: 'numeric',
              sx: {
                fontSize: '1.5rem',
                fontWeight: 600,
                letterSpacing: 8,
                textAlign: 'center',
              },
            },
          }}
        />
        <ErrorAlert
          error={
            resend.submittedAt > verification.submittedAt
              ? resend.error
              : verification.error
          }
          reasonMessages={{
            'invalid-code': translate('accountDeletion.code.wrong'),
            'rate-limited': translate('accountDeletion.code.rateLimited'),
          }}
        />
      </PublicForm>
      <Stack
        direction="row"
        sx={{justifyContent: 'space-between', mx: -2, my: -1}}>
        <Button onClick={onBack}>{translate('common.back')}</Button>
        <Button
          disabled={remainingSeconds > 0}
          loading={resend.isPending}
          onClick={() => resend.mutate(recipient)}
          sx={{
            fontVariantNumeric: 'tabular-nums',
            '&:disabled:not(.MuiButton-loading)': {color: 'text.secondary'},
          }}>
          {remainingSeconds > 0
            ? translate('accountDeletion.code.resendIn', {
                seconds: remainingSeconds,
              })
            : translate('accountDeletion.code.resend')}
        </Button>
      </Stack>
    </>
  );
}
