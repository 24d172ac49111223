import type {PublicPoll} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsOffline} from '@/shared/api/useIsOffline';
import {AppText} from '@/shared/components/AppText';
import {Notice} from '@/shared/components/Notice';
import {PressableSurface} from '@/shared/components/PressableSurface';
import {SelectionIndicator} from '@/shared/components/SelectionIndicator';
import {Spinner} from '@/shared/components/Spinner';
import {useSession} from '@/shared/session/useSession';
import {useVote} from '../hooks/useVote';
import {styles} from '../styles/PollBallot.styles';

export function PollBallot({poll}: {poll: PublicPoll}): ReactElement {
  const {t} = useTranslation();
  const {isSignedIn} = useSession();
  const isOffline = useIsOffline();
  const {submitVote, pendingOptionId, errorMessage} = useVote(poll.id);
  const onlineHint = t(isSignedIn ? 'polls.hints.vote' : 'polls.hints.guest');
  const hint = isOffline ? t('polls.hints.offline') : onlineHint;

  return (
    <View style={styles.ballot}>
      {poll.options.map(({id, label}) => (
        <PressableSurface
          key={id}
          aria-label={label}
          aria-busy={id === pendingOptionId}
          accessibilityHint={hint}
          disabled={isOffline || pendingOptionId !== null}
          onPress={() => submitVote(id)}
          style={styles.option(id === pendingOptionId)}>
          <View style={styles.indicator(isOffline)}>
            {id === pendingOptionId ? (
              <Spinner />
            ) : (
              <SelectionIndicator isSelected={false} />
            )}
          </View>
          <AppText
            variant="bodyMedium"
            color={isOffline ? 'textSecondary' : 'textPrimary'}
            style={styles.label}>
            {label}
          </AppText>
        </PressableSurface>
      ))}
      {errorMessage !== undefined && (
        <Notice tone="danger" message={errorMessage} />
      )}
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {hint}
      </AppText>
    </View>
  );
}
