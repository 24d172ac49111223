import {
  FormControl,
  FormControlLabel,
  FormLabel,
  Radio,
  RadioGroup,
} from '@mui/material';
import {REDRAW_REASONS, type Entrant, type Redraw} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {useCallableMutation} from '../../shared/api/useCallable';
import {ConfirmDialog} from '../../shared/components/ConfirmDialog';
import {ErrorAlert} from '../../shared/components/ErrorAlert';
import {useMessages} from '../../shared/i18n/useMessages';
import {describeContact} from './describeContact';
import {useDrawReload} from './useEntrants';

interface RedrawDialogProps {
  winner: Entrant;
  onClose: () => void;
}

export function RedrawDialog({
  winner,
  onClose,
}: RedrawDialogProps): ReactElement {
  const translate = useMessages();
  const {contestId, userId} = winner;
  const [reason, setReason] = useState<Redraw['reason']>('no_reply');
  const {
    mutate: redrawWinner,
    error,
    isPending,
  } = useCallableMutation('redrawWinner', {
    onSettled: useDrawReload(contestId),
  });

  return (
    <ConfirmDialog
      isDestructive
      title={translate('draws.redraw.title')}
      description={translate('draws.redraw.description', {
        contact: describeContact(translate, winner),
      })}
      confirmLabel={translate('draws.redraw.confirm')}
      isPending={isPending}
      onConfirm={() =>
        redrawWinner({contestId, userId, reason}, {onSuccess: onClose})
      }
      onCancel={onClose}>
      <FormControl component="fieldset">
        <FormLabel component="legend">
          {translate('draws.redraw.reason')}
        </FormLabel>
        <RadioGroup value={reason}>
          {REDRAW_REASONS.map(value => (
            <FormControlLabel
              key={value}
              value={value}
              label={translate(`draws.redraw.reasons.${value}`)}
              control={<Radio onChange={() => setReason(value)} />}
            />
          ))}
        </RadioGroup>
      </FormControl>
      <ErrorAlert
        error={error}
        reasonMessages={{'no-entries': translate('draws.redraw.noEntries')}}
      />
    </ConfirmDialog>
  );
}
