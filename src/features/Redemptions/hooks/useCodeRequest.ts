import {useMutation} from '@tanstack/react-query';
import {
  getErrorReason,
  type ApiErrorReason,
  type Redemption,
} from '@zuckerl/contracts';
import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {describeApiError} from '@/shared/api/describeApiError';
import {useInvalidateQueries} from '@/shared/api/useInvalidateQueries';
import {useServices} from '@/shared/services/appServices';
import {
  selectSessionUser,
  type StateWithSession,
} from '@/shared/session/sessionSlice';
import {createId} from '@/shared/utils/createId';
import {recordRedemptions} from '../reducers/issuedCodesSlice';
import {useIssuedCodes} from './useIssuedCodes';

/** After these failures the server may hold an active code that this phone has not received. */
const RECOVERABLE_REASONS: ApiErrorReason[] = [
  'offline',
  'server-error',
  'already-redeemed',
];

interface CodeRequest {
  requestCode: () => void;
  isRequesting: boolean;
  errorMessage: string | undefined;
}

function describeFailure(error: Error, t: TFunction): string {
  switch (getErrorReason(error)) {
    case 'already-redeemed':
      return t('redemptions.errors.alreadyRedeemed');
    case 'closed':
      return t('redemptions.errors.closed');
    default:
      return describeApiError(error, t);
  }
}

/** Redeems `offerId` and stores the code. `onIssued` is called only while the caller is mounted. */
export function useCodeRequest(
  offerId: string,
  onIssued: (redemptionId: string) => void,
): CodeRequest {
  const {t} = useTranslation();
  const {apiClient} = useServices();
  const store = useStore<StateWithSession>();
  const invalidateQueries = useInvalidateQueries();
  const knownCodeIds = useIssuedCodes(offerId).codes.map(code => code.id);
  const [latestCodeId = 'none'] = knownCodeIds;
  const [requestIdPrefix] = useState(createId);

  /** The `requestId` changes only with `previousCodeId`, so a retry never issues a second code. */
  async function redeemOffer(previousCodeId: string): Promise<Redemption> {
    const redemption = await apiClient.call('redeem', {
      offerId,
      requestId: `${requestIdPrefix}-${previousCodeId}`,
    });
    // A late retry returns the code of the first attempt, which has expired since.
    return redemption.status === 'expired'
      ? redeemOffer(redemption.id)
      : redemption;
  }

  async function recoverCode(error: unknown): Promise<Redemption> {
    if (!RECOVERABLE_REASONS.includes(getErrorReason(error))) {
      throw error;
    }
    const {items} = await apiClient.call('listRedemptions', {});
    const missedCode = items.find(
      item =>
        item.offerId === offerId &&
        item.status === 'active' &&
        !knownCodeIds.includes(item.id),
    );
    if (!missedCode) {
      throw error;
    }
    return missedCode;
  }

  function storeCode(redemption: Redemption): void {
    // The user may have signed out while the request was pending.
    if (selectSessionUser(store.getState())?.userId === redemption.userId) {
      store.dispatch(
        recordRedemptions({redemptions: [redemption], receivedAt: Date.now()}),
      );
    }
  }

  const {mutate, isPending, error, variables} = useMutation({
    mutationFn: (previousCodeId: string) =>
      redeemOffer(previousCodeId).catch(recoverCode),
    onSuccess: storeCode,
    onSettled: () => void invalidateQueries('getOffer', 'listRedemptions'),
  });
  const hasCodeArrivedSince = variables !== latestCodeId;

  return {
    requestCode: () =>
      mutate(latestCodeId, {onSuccess: ({id}) => onIssued(id)}),
    isRequesting: isPending,
    errorMessage:
      error && !hasCodeArrivedSince ? describeFailure(error, t) : undefined,
  };
}
