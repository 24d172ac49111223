import {useMutation, useQueryClient} from '@tanstack/react-query';
import {getErrorReason, type PublicContest} from '@zuckerl/contracts';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {describeApiError} from '@/shared/api/describeApiError';
import {buildQueryKey} from '@/shared/api/queryKeys';
import {useInvalidateQueries} from '@/shared/api/useInvalidateQueries';
import {useProfileQueryOptions} from '@/shared/preferences/useProfileQueryOptions';
import {useServices} from '@/shared/services/appServices';
import {useSession} from '@/shared/session/useSession';

export interface EntryValues {
  answer: string;
  consent: boolean;
}

interface EntrySubmission {
  submitEntry: (values: EntryValues) => void;
  isSubmitting: boolean;
  errorMessage: string | undefined;
}

export function useEntrySubmission(contest: PublicContest): EntrySubmission {
  const {t} = useTranslation();
  const {apiClient, playSuccessHaptics, showSnackbar} = useServices();
  const {userId} = useSession();
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateQueries();
  const profileQuery = useProfileQueryOptions();
  const contestId = contest.id;

  async function enterContest(values: EntryValues): Promise<void> {
    if (contest.eligibleBirthYears) {
      // The server reads birthYear from the profile, which a new account may not have yet.
      await queryClient.ensureQueryData(profileQuery);
    }
    const entry = await apiClient.call('enterContest', {contestId, ...values});
    queryClient.setQueriesData(
      {queryKey: buildQueryKey('getContest', {contestId}, userId)},
      {...contest, entry},
    );
  }

  function describeFailure(failure: Error): string {
    switch (getErrorReason(failure)) {
      case 'already-entered':
        return t('contests.refusals.alreadyEntered');
      case 'closed':
        return t('contests.refusals.closed');
      case 'age-blocked':
        return t('contests.refusals.ageBlocked');
      default:
        return describeApiError(failure, t);
    }
  }

  const {mutate, isPending, error} = useMutation({
    mutationFn: enterContest,
    onSuccess() {
      playSuccessHaptics();
      AccessibilityInfo.announceForAccessibility(
        t('contests.outcomes.pending.title'),
      );
    },
    onError(failure) {
      const reason = getErrorReason(failure);
      if (reason === 'already-entered') {
        // The reload replaces the form, and with it the inline message.
        showSnackbar(describeFailure(failure));
      } else if (reason === 'age-blocked') {
        void invalidateQueries('getProfile');
      }
    },
    // After a failure too: the server may have committed before its response was lost.
    onSettled: () =>
      invalidateQueries('getContest', 'listContests', 'listContestEntries'),
  });

  return {
    submitEntry: mutate,
    isSubmitting: isPending,
    errorMessage: error ? describeFailure(error) : undefined,
  };
}
