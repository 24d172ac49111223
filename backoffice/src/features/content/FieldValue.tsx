import type {Branch, Partner, PollOption} from '@zuckerl/contracts';
import type {ReactNode} from 'react';
import {useReference} from 'react-admin';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';
import {getChoiceLabel, isChoiceFieldName} from './choices';
import {useCities} from './useCities';

const MISSING_VALUE = '–';

function summarizeNames(names: string[], maxNameCount: number): string {
  const omittedCount = names.length - maxNameCount;
  const text = names.slice(0, maxNameCount).join(', ');
  return omittedCount > 0 ? `${text} +${omittedCount}` : text || MISSING_VALUE;
}

function CityNames({
  cityIds,
  maxNameCount,
}: {
  cityIds: string[];
  maxNameCount: number;
}): ReactNode {
  return summarizeNames(cityIds.map(useCities().getCityName), maxNameCount);
}

function PartnerName({partnerId}: {partnerId: string}): ReactNode {
  return useReference<Partner>({reference: 'partners', id: partnerId})
    .referenceRecord?.name;
}

interface FieldValueProps {
  name: string;
  value: unknown;
  /** How many cities or branches are named before the rest is counted. */
  maxNameCount?: number;
}

/** The valid `value` of the content field `name`, as text for an editor. */
export function FieldValue({
  name,
  value,
  maxNameCount = 1,
}: FieldValueProps): ReactNode {
  const translate = useMessages();
  const {formatDate, formatDateTime} = useFormatters();

  if (name === 'cityIds') {
    const cityIds = (value ?? []) as string[];
    return cityIds.length > 0 ? (
      <CityNames cityIds={cityIds} maxNameCount={maxNameCount} />
    ) : (
      translate('offerForm.nationwide')
    );
  }
  if ((value ?? '') === '') {
    return MISSING_VALUE;
  }
  const text = String(value);
  switch (name) {
    case 'validFrom':
    case 'validTo':
    case 'drawAt':
      return formatDate(text);
    case 'startsAt':
    case 'endsAt':
    case 'opensAt':
    case 'closesAt':
    case 'publishedAt':
      return formatDateTime(text);
    case 'cityId':
      return <CityNames cityIds={[text]} maxNameCount={1} />;
    case 'partnerId':
      return <PartnerName partnerId={text} />;
    case 'branches':
      return summarizeNames(
        (value as Branch[]).map(branch => branch.name),
        maxNameCount,
      );
    case 'options':
      return (value as PollOption[]).map(option => option.label).join(' · ');
    default:
      return isChoiceFieldName(name)
        ? getChoiceLabel(translate, name, text)
        : text;
  }
}
