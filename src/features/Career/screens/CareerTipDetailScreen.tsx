import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiQuery} from '@/shared/api/useApiQuery';
import {useCachedListItem} from '@/shared/api/useCachedListItem';
import {DetailHeading} from '@/shared/components/DetailHeading';
import {DetailLayout} from '@/shared/components/DetailLayout';
import {DetailStateView} from '@/shared/components/DetailStateView';
import {Tag} from '@/shared/components/Tag';
import {useFormatters} from '@/shared/i18n/useFormatters';
import type {RootScreenProps} from '@/shared/routes/routeParams';
import {ArticleBody} from '../components/ArticleBody';
import {estimateReadingMinutes} from '../utils/article';

export function CareerTipDetailScreen({
  route,
}: RootScreenProps<'CareerTipDetail'>): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {careerTipId} = route.params;
  const query = useApiQuery(
    'getCareerTip',
    {careerTipId},
    {fallbackData: useCachedListItem('listCareerTips', careerTipId)},
  );

  return (
    <DetailStateView query={query}>
      {tip => (
        <DetailLayout
          title={tip.title}
          hero={{illustration: 'lightBulb'}}
          updatedAt={query.updatedAt}>
          <DetailHeading title={tip.title}>
            <Tag
              tone="primary"
              icon="clock-outline"
              label={t('career.readingTime', {
                minutes: estimateReadingMinutes(tip.body),
              })}
            />
            {tip.publishedAt && <Tag label={formatDate(tip.publishedAt)} />}
          </DetailHeading>
          <ArticleBody body={tip.body} />
        </DetailLayout>
      )}
    </DetailStateView>
  );
}
