import {useMutation, useQueryClient} from '@tanstack/react-query';
import {getErrorReason, type ApiErrorReason} from '@zuckerl/contracts';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {describeApiError} from '@/shared/api/describeApiError';
import {buildQueryKey} from '@/shared/api/queryKeys';
import {useInvalidateQueries} from '@/shared/api/useInvalidateQueries';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {useServices} from '@/shared/services/appServices';
import {useSession} from '@/shared/session/useSession';

/** After these refusals the reload removes the ballot, and with it an inline message. */
const FINAL_REFUSALS: ApiErrorReason[] = [
  'already-voted',
  'closed',
  'not-found',
];

interface VoteSubmission {
  /** Opens the sign-in screen for a guest. */
  submitVote: (optionId: string) => void;
  pendingOptionId: string | null;
  errorMessage: string | undefined;
}

export function useVote(pollId: string): VoteSubmission {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {apiClient, playSuccessHaptics, showSnackbar} = useServices();
  const {userId, isSignedIn} = useSession();
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateQueries();

  async function castVote(optionId: string): Promise<void> {
    const results = await apiClient.call('vote', {pollId, optionId});
    // Unlike setQueryData, this restores no query that a sign-out has removed meanwhile.
    queryClient.setQueriesData(
      {queryKey: buildQueryKey('getPollResults', {pollId}, userId)},
      results,
    );
  }

  function describeFailure(failure: Error): string {
    switch (getErrorReason(failure)) {
      case 'already-voted':
        return t('polls.refusals.alreadyVoted');
      case 'closed':
        return t('polls.refusals.closed');
      default:
        return describeApiError(failure, t);
    }
  }

  const {mutate, isPending, variables, error} = useMutation({
    mutationFn: castVote,
    onSuccess() {
      playSuccessHaptics();
      AccessibilityInfo.announceForAccessibility(t('polls.voteCounted'));
    },
    onError(failure) {
      if (FINAL_REFUSALS.includes(getErrorReason(failure))) {
        showSnackbar(describeFailure(failure));
      }
    },
    // After a failure too: the server may have committed before its response was lost.
    onSettled: () => invalidateQueries('listPolls'),
  });

  return {
    submitVote: optionId =>
      isSignedIn ? mutate(optionId) : navigation.navigate('SignIn'),
    pendingOptionId: isPending ? variables : null,
    errorMessage: error ? describeFailure(error) : undefined,
  };
}
