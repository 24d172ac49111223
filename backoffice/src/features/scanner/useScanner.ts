import {useMutation, useQueryClient} from '@tanstack/react-query';
import {normalizeRedemptionCode} from '@zuckerl/contracts';
import {useState} from 'react';
import {useStoreContext} from 'react-admin';
import {useApi} from '../../shared/api/servicesContext';
import {
  checkCode,
  isRetryable,
  type ScanAnswer,
  type ScanRequest,
} from './checkCode';
import {createReadTracker} from './readTracker';

export const TODAYS_SCANS_QUERY_KEY = ['listTodaysScans'];

interface Scanner {
  /** The code on display. Its `answer` is undefined while the request is pending. */
  currentScan: {code: string; answer: ScanAnswer | undefined} | null;
  submitTypedCode: (text: string) => void;
  submitCameraRead: (text: string) => void;
  retryScan: (code: string) => void;
  closeScan: () => void;
}

export function useScanner(): Scanner {
  const api = useApi();
  const store = useStoreContext();
  const queryClient = useQueryClient();
  const [readTracker] = useState(createReadTracker);
  const {
    mutate,
    reset,
    data,
    variables: request,
    isError,
    isPending,
  } = useMutation({
    mutationFn: (scanRequest: ScanRequest) =>
      checkCode({api, store, currentTime: Date.now()}, scanRequest),
    onSuccess: ({usedAt}) => {
      if (usedAt) {
        void queryClient.invalidateQueries({queryKey: TODAYS_SCANS_QUERY_KEY});
      }
    },
  });
  const answer: ScanAnswer | undefined = isError ? {status: 'failed'} : data;
  const isUnresolved =
    isPending || (answer !== undefined && isRetryable(answer));

  function submitCameraRead(text: string): void {
    const code = normalizeRedemptionCode(text);
    if (isUnresolved && code !== request?.code) {
      return;
    }
    // The code on display is checked again too: its next holder must not find "Accepted" still showing.
    const isNewInView = readTracker.recordRead(code, Date.now());
    if (isNewInView && !isUnresolved) {
      mutate({code, isRetry: false});
    }
  }

  return {
    currentScan: request ? {code: request.code, answer} : null,
    submitTypedCode: text =>
      mutate({code: normalizeRedemptionCode(text), isRetry: false}),
    submitCameraRead,
    retryScan: code => mutate({code, isRetry: true}),
    closeScan: reset,
  };
}
