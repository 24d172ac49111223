import {pollSchema} from '@zuckerl/contracts';
import {startOfMinute} from 'date-fns/startOfMinute';
import type {ReactElement} from 'react';
import {useCallableQuery} from '../../../../shared/api/useCallable';
import {ListSkeleton} from '../../../../shared/components/ListSkeleton';
import {QueryStateView} from '../../../../shared/components/QueryStateView';
import {SectionCard} from '../../../../shared/components/SectionCard';
import {useMessages} from '../../../../shared/i18n/useMessages';
import {ContentField} from '../../fields/ContentField';
import {FieldRow} from '../../fields/FieldRow';
import {InstantField} from '../../fields/InstantField';
import type {FieldsProps, FormDefinition} from '../../form/formDefinition';
import {PollOptionsField} from './PollOptionsField';
import {PollPreview} from './PollPreview';
import {PollResultBars} from './PollResultBars';

function PollFields({recordId}: FieldsProps): ReactElement {
  const translate = useMessages();
  const resultsQuery = useCallableQuery(
    'getPollStatistics',
    {pollId: recordId ?? ''},
    {enabled: recordId !== undefined},
  );
  const results = resultsQuery.data;

  return (
    <>
      {recordId && (
        <SectionCard title={translate('pollForm.results')}>
          <QueryStateView
            query={resultsQuery}
            skeleton={<ListSkeleton rowCount={2} rowHeight={40} />}>
            {loadedResults => <PollResultBars results={loadedResults} />}
          </QueryStateView>
        </SectionCard>
      )}
      <SectionCard title={translate('sections.basics')}>
        <ContentField name="question" />
        <PollOptionsField
          lockedOptions={results?.totalVotes ? results.options : undefined}
        />
      </SectionCard>
      <SectionCard title={translate('sections.period')}>
        <FieldRow>
          <InstantField name="opensAt" />
          <InstantField name="closesAt" />
        </FieldRow>
      </SectionCard>
    </>
  );
}

export const pollForm: FormDefinition = {
  schema: pollSchema,
  Fields: PollFields,
  Preview: PollPreview,
  createDefaults: () => ({
    options: [{label: ''}, {label: ''}],
    opensAt: startOfMinute(new Date()).toISOString(),
  }),
};
