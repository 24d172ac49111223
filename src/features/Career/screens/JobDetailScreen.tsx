import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AddToTodoButton} from '@/features/Todo';
import {useApiQuery} from '@/shared/api/useApiQuery';
import {useCachedListItem} from '@/shared/api/useCachedListItem';
import {AttributeList, AttributeRow} from '@/shared/components/AttributeList';
import {Button} from '@/shared/components/Button';
import {DetailHeading} from '@/shared/components/DetailHeading';
import {DetailLayout} from '@/shared/components/DetailLayout';
import {DetailStateView} from '@/shared/components/DetailStateView';
import {Tag} from '@/shared/components/Tag';
import {useOpenLink} from '@/shared/hooks/useOpenLink';
import {useFormatters} from '@/shared/i18n/useFormatters';
import type {RootScreenProps} from '@/shared/routes/routeParams';
import {ArticleBody} from '../components/ArticleBody';
import {JOB_ILLUSTRATIONS} from '../utils/jobIllustrations';

export function JobDetailScreen({
  route,
}: RootScreenProps<'JobDetail'>): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const openLink = useOpenLink();
  const {jobId} = route.params;
  const query = useApiQuery(
    'getJob',
    {jobId},
    {fallbackData: useCachedListItem('listJobs', jobId)},
  );

  return (
    <DetailStateView query={query}>
      {job => (
        <DetailLayout
          title={job.title}
          hero={{illustration: JOB_ILLUSTRATIONS[job.type]}}
          updatedAt={query.updatedAt}
          footer={
            <Button
              label={t('career.apply')}
              icon="open-in-new"
              onPress={() => openLink(job.applyUrl)}
            />
          }>
          <DetailHeading title={job.title} subtitle={job.employer}>
            <Tag tone="primary" label={t(`career.jobTypes.${job.type}`)} />
          </DetailHeading>
          <AttributeList>
            <AttributeRow
              icon="cash-multiple"
              label={t('career.pay')}
              value={job.salaryText}
            />
            <AttributeRow
              icon="map-marker-outline"
              label={t('career.region')}
              value={job.region}
            />
            <AttributeRow
              icon="calendar-clock-outline"
              label={t('career.applyBy')}
              value={formatDate(job.validTo)}
            />
          </AttributeList>
          <ArticleBody body={job.description} />
          <AddToTodoButton
            title={job.title}
            deadline={job.validTo}
            source={{kind: 'job', id: job.id}}
          />
        </DetailLayout>
      )}
    </DetailStateView>
  );
}
