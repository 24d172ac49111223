import type {PushCampaign} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {Tag, type TagTone} from '../../shared/components/Tag';
import {useMessages} from '../../shared/i18n/useMessages';

const STATUS_TONES: Record<PushCampaign['status'], TagTone> = {
  sending: 'primary',
  completed: 'success',
  failed: 'danger',
};

export function CampaignTags({
  campaign: {status, isEarlyAccess},
}: {
  campaign: PushCampaign;
}): ReactElement {
  const translate = useMessages();

  return (
    <>
      {isEarlyAccess && (
        <Tag tone="inverse">{translate('pushes.earlyAccess')}</Tag>
      )}
      <Tag tone={STATUS_TONES[status]}>
        {translate(`pushes.statuses.${status}`)}
      </Tag>
    </>
  );
}
