import {useMutation} from '@tanstack/react-query';
import {getErrorReason, SIGN_IN_CODE_LENGTH} from '@zuckerl/contracts';
import {useState} from 'react';
import {useServices} from '@/shared/services/appServices';
import {createId} from '@/shared/utils/createId';
import type {CodeRecipient} from '../types/signInCode';
import {usePasswordRemovalDialog} from './usePasswordRemovalDialog';

interface CodeVerification {
  code: string;
  /** Keeps the digits of typed or pasted `text`, and submits a complete code. */
  changeCode: (text: string) => void;
  submitCode: () => void;
  isPending: boolean;
  error: Error | null;
}

export function useCodeVerification({
  channel,
  address,
}: CodeRecipient): CodeVerification {
  const {apiClient, authGateway} = useServices();
  const showPasswordRemovalDialog = usePasswordRemovalDialog();
  const [code, setCode] = useState('');
  // The server accepts a code a second time only with the same requestId.
  const [requestId] = useState(createId);

  async function signInWithCode(completeCode: string): Promise<void> {
    const {customToken, wasPasswordRemoved} = await apiClient.call(
      'verifySignInCode',
      {
        [channel]: address,
        code: completeCode,
        requestId,
      },
    );
    await authGateway.signInWithCustomToken(customToken);
    if (wasPasswordRemoved) {
      void showPasswordRemovalDialog(address);
    }
  }

  const {mutate, reset, isPending, error} = useMutation({
    mutationFn: signInWithCode,
    onError(failure) {
      if (getErrorReason(failure) === 'invalid-code') {
        setCode('');
      }
    },
  });

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (isPending || digits === code) {
      return;
    }
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH) {
      mutate(digits);
    } else {
      reset();
    }
  }

  return {code, changeCode, submitCode: () => mutate(code), isPending, error};
}
