import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePagedQuery} from '@/shared/api/usePagedQuery';
import {Screen} from '@/shared/components/Screen';
import {SegmentedControl} from '@/shared/components/SegmentedControl';
import {CareerTipList} from '../components/CareerTipList';
import {JobList, type JobFilter} from '../components/JobList';

const SECTIONS = ['tips', 'jobs'] as const;

export function CareerScreen(): ReactElement {
  const {t} = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('jobs');
  const [jobFilter, setJobFilter] = useState<JobFilter>({});
  const isJobSection = section === 'jobs';
  const jobs = usePagedQuery('listJobs', jobFilter, {enabled: isJobSection});
  const tips = usePagedQuery('listCareerTips', {}, {enabled: !isJobSection});

  return (
    <Screen
      title={t('career.title')}
      updatedAt={(isJobSection ? jobs : tips).updatedAt}
      headerAccessory={
        <SegmentedControl
          accessibilityLabel={t('career.title')}
          options={SECTIONS.map(value => ({
            value,
            label: t(`career.sections.${value}`),
          }))}
          selectedValue={section}
          onSelect={setSection}
        />
      }>
      {isJobSection ? (
        <JobList
          query={jobs}
          filter={jobFilter}
          onFilterChange={setJobFilter}
        />
      ) : (
        <CareerTipList query={tips} />
      )}
    </Screen>
  );
}
