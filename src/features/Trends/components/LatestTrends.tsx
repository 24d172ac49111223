import type {TrendItem, TrendTopic} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePagedQuery} from '@/shared/api/usePagedQuery';
import {CompactCard} from '@/shared/components/CompactCard';
import {EmptySectionCard} from '@/shared/components/EmptySectionCard';
import {QueryStateView} from '@/shared/components/QueryStateView';
import {useOpenLink} from '@/shared/hooks/useOpenLink';
import {usePreference} from '@/shared/preferences/usePreference';
import {styles} from '../styles/LatestTrends.styles';
import {getTrendImage} from '../utils/getTrendImage';
import {ReadMoreLabel} from './ReadMoreLabel';
import {TrendOverline} from './TrendOverline';

const ITEM_COUNT = 4;

function sortFollowedFirst(
  items: TrendItem[],
  followedTopics: TrendTopic[],
): TrendItem[] {
  const isFollowed = (item: TrendItem): boolean =>
    followedTopics.includes(item.topic);
  return [
    ...items.filter(isFollowed),
    ...items.filter(item => !isFollowed(item)),
  ];
}

/** The newest trend items, those of followed topics first, with the screen's horizontal padding. */
export function LatestTrends(): ReactElement {
  const {t} = useTranslation();
  const openLink = useOpenLink();
  const followedTopics = usePreference('topics');
  const query = usePagedQuery('listTrendItems', {});

  return (
    <QueryStateView
      query={query}
      skeletonCards={['compact', 'compact']}
      isInline>
      {items =>
        items.length === 0 ? (
          <EmptySectionCard
            illustration="fire"
            title={t('trends.empty.title')}
            caption={t('trends.empty.description')}
          />
        ) : (
          <View style={styles.list}>
            {sortFollowedFirst(items, followedTopics)
              .slice(0, ITEM_COUNT)
              .map(item => (
                <CompactCard
                  key={item.id}
                  image={getTrendImage(item)}
                  overline={<TrendOverline item={item} />}
                  title={item.title}
                  onPress={() => openLink(item.linkUrl)}>
                  <ReadMoreLabel variant="small" />
                </CompactCard>
              ))}
          </View>
        )
      }
    </QueryStateView>
  );
}
