import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OpenContestCarousel} from '@/features/Contests';
import {CurrentPoll} from '@/features/Polls';
import {LatestTrends} from '@/features/Trends';
import {useInvalidateQueries} from '@/shared/api/useInvalidateQueries';
import {BrandScrollScreen} from '@/shared/components/BrandScrollScreen';
import {useContentInsets} from '@/shared/hooks/useContentInsets';
import {useRefreshControl} from '@/shared/hooks/useRefreshControl';
import {useOpenDiscoverScreen} from '@/shared/routes/useOpenDiscoverScreen';
import {lightTheme} from '@/shared/styles/themes';
import {HomeSection} from '../components/HomeSection';
import {NewOffersHero} from '../components/NewOffersHero';

/** Each section owns its query, so the sections load in parallel and fail independently. */
export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const insets = useContentInsets();
  const openDiscoverScreen = useOpenDiscoverScreen();
  const invalidateQueries = useInvalidateQueries();
  const refreshControl = useRefreshControl(
    () =>
      invalidateQueries(
        'listOffers',
        'listContests',
        'listPolls',
        'getPollResults',
        'listTrendItems',
      ),
    {tintColor: lightTheme.colors.onPrimary, progressViewOffset: insets.top},
  );

  return (
    <BrandScrollScreen refreshControl={refreshControl}>
      <NewOffersHero />
      <HomeSection
        title={t('home.openContests')}
        onSeeAll={() => openDiscoverScreen('Contests')}>
        <OpenContestCarousel />
      </HomeSection>
      <HomeSection
        title={t('home.currentPoll')}
        onSeeAll={() => openDiscoverScreen('Polls')}>
        <CurrentPoll />
      </HomeSection>
      <HomeSection
        title={t('home.latestTrends')}
        onSeeAll={() => openDiscoverScreen('Trends')}>
        <LatestTrends />
      </HomeSection>
    </BrandScrollScreen>
  );
}
