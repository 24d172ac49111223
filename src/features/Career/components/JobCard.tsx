import type {Job} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Card} from '@/shared/components/Card';
import {Icon} from '@/shared/components/Icon';
import {IllustratedRow} from '@/shared/components/IllustratedRow';
import {Tag, TagRow} from '@/shared/components/Tag';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {styles} from '../styles/JobCard.styles';
import {JOB_ILLUSTRATIONS} from '../utils/jobIllustrations';

export function JobCard({job}: {job: Job}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatShortDate} = useFormatters();

  return (
    <Card
      onPress={() => navigation.navigate('JobDetail', {jobId: job.id})}
      style={styles.card}>
      <IllustratedRow
        illustration={JOB_ILLUSTRATIONS[job.type]}
        title={job.title}
        caption={job.employer}
      />
      <View style={styles.pay}>
        <Icon name="cash-multiple" size={16} color="primaryText" />
        <AppText variant="caption" numberOfLines={2} style={styles.payText}>
          {job.salaryText}
        </AppText>
      </View>
      <TagRow>
        <Tag tone="primary" label={t(`career.jobTypes.${job.type}`)} />
        <Tag label={job.region} />
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.deadline}>
          {t('career.until', {date: formatShortDate(job.validTo)})}
        </AppText>
      </TagRow>
    </Card>
  );
}
