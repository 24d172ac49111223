import {Button, type ButtonProps} from '@mui/material';
import type {ContentCollectionName} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {useMessages} from '../../../shared/i18n/useMessages';
import {
  getPublicationStatus,
  hasDrafts,
  type Publication,
  type PublicationStatus,
} from '../publication';
import {ScheduleDialog} from './ScheduleDialog';

type SaveAction =
  | 'archive'
  | 'create'
  | 'publish'
  | 'reschedule'
  | 'restore'
  | 'save'
  | 'saveDraft'
  | 'schedule'
  | 'unpublish';

/** In ascending order of prominence. */
const ACTIONS_BY_STATUS: Record<PublicationStatus, SaveAction[]> = {
  draft: ['archive', 'schedule', 'saveDraft', 'publish'],
  scheduled: ['archive', 'unpublish', 'publish', 'reschedule', 'save'],
  published: ['archive', 'unpublish', 'save'],
  archived: ['save', 'restore'],
};

/** The variants of the last and the second-last button. */
const PROMINENT_VARIANTS: ButtonProps['variant'][] = ['contained', 'outlined'];

function listActions(
  collectionName: ContentCollectionName,
  storedRecord: Publication | undefined,
): SaveAction[] {
  if (!storedRecord) {
    return hasDrafts(collectionName)
      ? ['schedule', 'saveDraft', 'publish']
      : ['create'];
  }
  return hasDrafts(collectionName) || storedRecord.isArchived
    ? ACTIONS_BY_STATUS[getPublicationStatus(storedRecord)]
    : ['archive', 'save'];
}

interface SaveButtonsProps {
  collectionName: ContentCollectionName;
  storedRecord: Publication | undefined;
  isDisabled: boolean;
  onSave: (change?: Partial<Publication>) => void;
}

export function SaveButtons({
  collectionName,
  storedRecord,
  isDisabled,
  onSave,
}: SaveButtonsProps): ReactElement {
  const translate = useMessages();
  const [isScheduling, setIsScheduling] = useState(false);

  function publishNow(): void {
    onSave({publishedAt: new Date().toISOString()});
  }

  const handlers: Record<SaveAction, () => void> = {
    archive: () => onSave({isArchived: true}),
    create: publishNow,
    publish: publishNow,
    reschedule: () => setIsScheduling(true),
    restore: () => onSave({isArchived: false}),
    save: () => onSave(),
    saveDraft: () => onSave(),
    schedule: () => setIsScheduling(true),
    unpublish: () => onSave({publishedAt: null}),
  };
  const actions = listActions(collectionName, storedRecord);

  return (
    <>
      {actions.map((action, index) => (
        <Button
          key={action}
          variant={PROMINENT_VARIANTS[actions.length - 1 - index]}
          disabled={isDisabled}
          onClick={handlers[action]}>
          {translate(`content.actions.${action}`)}
        </Button>
      ))}
      {isScheduling && (
        <ScheduleDialog
          initialInstant={storedRecord?.publishedAt ?? ''}
          onSchedule={publishedAt => {
            setIsScheduling(false);
            onSave({publishedAt});
          }}
          onCancel={() => setIsScheduling(false)}
        />
      )}
    </>
  );
}
