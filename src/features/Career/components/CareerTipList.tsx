import type {CareerTip} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PagedQueryState} from '@/shared/api/usePagedQuery';
import {AppText} from '@/shared/components/AppText';
import {Card} from '@/shared/components/Card';
import {IllustratedRow} from '@/shared/components/IllustratedRow';
import {PagedList} from '@/shared/components/PagedList';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {styles} from '../styles/CareerTipList.styles';
import {estimateReadingMinutes, parseArticle} from '../utils/article';

function CareerTipCard({tip}: {tip: CareerTip}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const introduction = parseArticle(tip.body).find(
    block => block.kind === 'paragraph',
  );

  return (
    <Card
      onPress={() =>
        navigation.navigate('CareerTipDetail', {careerTipId: tip.id})
      }
      style={styles.card}>
      <IllustratedRow
        illustration="lightBulb"
        title={tip.title}
        caption={t('career.readingTime', {
          minutes: estimateReadingMinutes(tip.body),
        })}
      />
      {introduction && (
        <AppText color="textSecondary" numberOfLines={2}>
          {introduction.text}
        </AppText>
      )}
    </Card>
  );
}

function renderTip(tip: CareerTip): ReactElement {
  return <CareerTipCard tip={tip} />;
}

export function CareerTipList({
  query,
}: {
  query: PagedQueryState<CareerTip>;
}): ReactElement {
  const {t} = useTranslation();

  return (
    <PagedList
      query={query}
      renderItem={renderTip}
      cardVariant="compact"
      emptyMessage={{
        illustration: 'lightBulb',
        title: t('career.noTips.title'),
        description: t('career.noTips.description'),
      }}
    />
  );
}
