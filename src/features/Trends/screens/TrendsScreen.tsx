import {
  TREND_TOPICS,
  type TrendItem,
  type TrendTopic,
} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePagedQuery} from '@/shared/api/usePagedQuery';
import {ChipGroup} from '@/shared/components/ChipGroup';
import {PagedList} from '@/shared/components/PagedList';
import {Screen} from '@/shared/components/Screen';
import {TrendCard} from '../components/TrendCard';

/** Every fifth card has a large cover, starting with the first. */
const COVER_INTERVAL = 5;

function renderTrendItem(item: TrendItem, index: number): ReactElement {
  return (
    <TrendCard
      item={item}
      hasCover={index % COVER_INTERVAL === 0 && Boolean(item.imageUrl)}
    />
  );
}

export function TrendsScreen(): ReactElement {
  const {t} = useTranslation();
  const [topic, setTopic] = useState<TrendTopic>();
  const query = usePagedQuery('listTrendItems', topic ? {topics: [topic]} : {});

  return (
    <Screen title={t('trends.title')} updatedAt={query.updatedAt}>
      <ChipGroup
        accessibilityLabel={t('trends.topic')}
        options={TREND_TOPICS.map(value => ({
          value,
          label: t(`common.topics.${value}`),
        }))}
        selectedValue={topic}
        onSelect={setTopic}
      />
      <PagedList
        key={topic}
        query={query}
        renderItem={renderTrendItem}
        cardVariant="cover"
        emptyMessage={{
          illustration: 'fire',
          title: t(topic ? 'trends.empty.topicTitle' : 'trends.empty.title'),
          description: t('trends.empty.description'),
          action: topic && {
            label: t('trends.empty.showAll'),
            onPress: () => setTopic(undefined),
          },
        }}
      />
    </Screen>
  );
}
