import Close from '@mui/icons-material/Close';
import {Button, IconButton, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {useNotify} from 'react-admin';
import {StickyBar} from '../../shared/components/StickyBar';
import {describeError} from '../../shared/i18n/describeErrors';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';
import {useExclusion} from './useEntrants';
import type {EntrySelection} from './useEntrySelection';

interface SelectionBarProps {
  contestId: string;
  selection: EntrySelection;
  canInvert: boolean;
}

export function SelectionBar({
  contestId,
  selection: {selectedEntries, invertSelection, clearSelection},
  canInvert,
}: SelectionBarProps): ReactElement {
  const translate = useMessages();
  const {formatNumber} = useFormatters();
  const notify = useNotify();
  const {mutate, isPending} = useExclusion(contestId);

  function setExcluded(isExcluded: boolean): void {
    const userIds = selectedEntries.map(entry => entry.userId);
    mutate(
      {userIds, isExcluded},
      {
        onSuccess() {
          notify(
            translate(
              isExcluded
                ? 'draws.selection.excluded'
                : 'draws.selection.included',
              {
                smart_count: userIds.length,
                count: formatNumber(userIds.length),
              },
            ),
          );
          clearSelection();
        },
        onError: error =>
          notify(describeError(translate, error), {type: 'error'}),
      },
    );
  }

  return (
    <StickyBar>
      <IconButton
        aria-label={translate('draws.selection.clear')}
        disabled={isPending}
        onClick={clearSelection}>
        <Close />
      </IconButton>
      <Typography role="status" variant="subtitle1" sx={{flex: '1 0 auto'}}>
        {translate('draws.selection.count', {
          count: formatNumber(selectedEntries.length),
        })}
      </Typography>
      {canInvert && (
        <Button disabled={isPending} onClick={invertSelection}>
          {translate('draws.selection.invert')}
        </Button>
      )}
      {selectedEntries.some(entry => entry.isExcluded) && (
        <Button
          variant="outlined"
          loading={isPending}
          onClick={() => setExcluded(false)}>
          {translate('draws.selection.include')}
        </Button>
      )}
      {selectedEntries.some(entry => !entry.isExcluded) && (
        <Button
          variant="contained"
          color="error"
          loading={isPending}
          onClick={() => setExcluded(true)}>
          {translate('draws.selection.exclude')}
        </Button>
      )}
    </StickyBar>
  );
}
