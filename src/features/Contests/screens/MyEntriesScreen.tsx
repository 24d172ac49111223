import type {ContestEntrySummary} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePagedQuery} from '@/shared/api/usePagedQuery';
import {PagedList} from '@/shared/components/PagedList';
import {Screen} from '@/shared/components/Screen';
import {SignInPrompt} from '@/shared/components/SignInPrompt';
import {useOpenDiscoverScreen} from '@/shared/routes/useOpenDiscoverScreen';
import {useSession} from '@/shared/session/useSession';
import {EntryCard} from '../components/EntryCard';

function renderEntry(entry: ContestEntrySummary): ReactElement {
  return <EntryCard entry={entry} />;
}

export function MyEntriesScreen(): ReactElement {
  const {t} = useTranslation();
  const openDiscoverScreen = useOpenDiscoverScreen();
  const {isSignedIn} = useSession();
  const query = usePagedQuery('listContestEntries', {}, {enabled: isSignedIn});

  return (
    <Screen title={t('profile.myEntries')} updatedAt={query.updatedAt}>
      {isSignedIn ? (
        <PagedList
          query={query}
          renderItem={renderEntry}
          cardVariant="compact"
          emptyMessage={{
            illustration: 'admissionTickets',
            accents: ['wrappedGift', 'trophy'],
            title: t('contests.entries.emptyTitle'),
            description: t('contests.entries.emptyDescription'),
            action: {
              label: t('contests.entries.browse'),
              onPress: () => openDiscoverScreen('Contests'),
            },
          }}
        />
      ) : (
        <SignInPrompt description={t('contests.entries.guest')} />
      )}
    </Screen>
  );
}
