import {JOB_TYPES, type Job} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PagedQueryState} from '@/shared/api/usePagedQuery';
import {ChipGroup} from '@/shared/components/ChipGroup';
import {PagedList} from '@/shared/components/PagedList';
import {ResultCountRow} from '@/shared/components/ResultCountRow';
import {JobCard} from './JobCard';
import {RegionFilter} from './RegionFilter';

export type JobFilter = Partial<Pick<Job, 'type' | 'region'>>;

interface JobListProps {
  query: PagedQueryState<Job>;
  filter: JobFilter;
  onFilterChange: (filter: JobFilter) => void;
}

function renderJob(job: Job): ReactElement {
  return <JobCard job={job} />;
}

export function JobList({
  query,
  filter,
  onFilterChange,
}: JobListProps): ReactElement {
  const {t} = useTranslation();
  const isFiltered = Boolean(filter.type ?? filter.region);

  return (
    <>
      <ChipGroup
        accessibilityLabel={t('career.jobType')}
        options={JOB_TYPES.map(value => ({
          value,
          label: t(`career.jobTypes.${value}`),
        }))}
        selectedValue={filter.type}
        onSelect={type => onFilterChange({...filter, type})}
      />
      <ResultCountRow
        totalCount={query.totalCount}
        formatCount={count => t('career.jobCount', {count})}>
        <RegionFilter
          region={filter.region}
          onSelect={region => onFilterChange({...filter, region})}
        />
      </ResultCountRow>
      <PagedList
        key={`${filter.type}/${filter.region}`}
        query={query}
        renderItem={renderJob}
        cardVariant="compact"
        emptyMessage={{
          illustration: 'briefcase',
          title: t('career.noJobs.title'),
          description: t(
            isFiltered ? 'career.noJobs.filtered' : 'career.noJobs.description',
          ),
          action: isFiltered
            ? {
                label: t('career.noJobs.clearFilters'),
                onPress: () => onFilterChange({}),
              }
            : undefined,
        }}
      />
    </>
  );
}
