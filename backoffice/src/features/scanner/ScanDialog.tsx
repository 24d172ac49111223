import Block from '@mui/icons-material/Block';
import CheckRounded from '@mui/icons-material/CheckRounded';
import CloudOffOutlined from '@mui/icons-material/CloudOffOutlined';
import HistoryRounded from '@mui/icons-material/HistoryRounded';
import PriorityHighRounded from '@mui/icons-material/PriorityHighRounded';
import QuestionMarkRounded from '@mui/icons-material/QuestionMarkRounded';
import TimerOffOutlined from '@mui/icons-material/TimerOffOutlined';
import {
  Avatar,
  Button,
  CircularProgress,
  Dialog,
  Stack,
  Typography,
  type SvgIcon,
} from '@mui/material';
import {brandColors, formatRedemptionCode} from '@zuckerl/contracts';
import {useId, type ReactElement} from 'react';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';
import {isRetryable, type ScanAnswer} from './checkCode';
import {ScannedOffer} from './ScannedOffer';

/** The signal colours are the same in both themes. */
const {successStrong, danger, inverseSurface, primaryStrong, onPrimary} =
  brandColors.light;

const ANSWER_STYLES: Record<
  ScanAnswer['status'],
  {color: string; Icon: typeof SvgIcon}
> = {
  accepted: {color: successStrong, Icon: CheckRounded},
  repeated: {color: primaryStrong, Icon: HistoryRounded},
  used: {color: danger, Icon: Block},
  expired: {color: danger, Icon: TimerOffOutlined},
  unknown: {color: danger, Icon: QuestionMarkRounded},
  offline: {color: inverseSurface, Icon: CloudOffOutlined},
  failed: {color: inverseSurface, Icon: PriorityHighRounded},
};

interface ScanDialogProps {
  code: string;
  /** Undefined while the request is pending. */
  answer: ScanAnswer | undefined;
  onRetry: (code: string) => void;
  onClose: () => void;
}

function AnswerSummary({
  answer: {status, usedAt},
  titleId,
}: {
  answer: ScanAnswer;
  titleId: string;
}): ReactElement {
  const translate = useMessages();
  const {formatDateTime} = useFormatters();
  const {color, Icon} = ANSWER_STYLES[status];

  return (
    <>
      <Avatar
        sx={{
          width: '1.6em',
          height: '1.6em',
          mb: 1,
          bgcolor: onPrimary,
          color,
          fontSize: 'min(72px, 8dvh)',
        }}>
        <Icon fontSize="inherit" />
      </Avatar>
      <Typography id={titleId} variant="h1" component="h2">
        {translate(`scanner.answers.${status}.title`)}
      </Typography>
      <Typography sx={{fontSize: '1.0625rem'}}>
        {translate(`scanner.answers.${status}.description`, {
          time: usedAt && formatDateTime(usedAt),
        })}
      </Typography>
    </>
  );
}

export function ScanDialog({
  code,
  answer,
  onRetry,
  onClose,
}: ScanDialogProps): ReactElement {
  const translate = useMessages();
  const titleId = useId();
  const color = answer ? ANSWER_STYLES[answer.status].color : inverseSurface;
  const canRetry = answer !== undefined && isRetryable(answer);

  return (
    <Dialog
      open
      fullScreen
      aria-labelledby={titleId}
      transitionDuration={0}
      onClose={answer && onClose}
      slotProps={{
        paper: {
          sx: {
            px: 'max(20px, 50% - 220px)',
            bgcolor: color,
            color: onPrimary,
            outline: 0,
            '&& .Mui-focusVisible': {outlineColor: onPrimary},
          },
        },
      }}>
      <Stack
        role="alert"
        sx={{
          flex: 1,
          alignItems: 'center',
          justifyContent: 'center',
          gap: 1,
          pt: 3,
          textAlign: 'center',
        }}>
        {answer ? (
          <AnswerSummary answer={answer} titleId={titleId} />
        ) : (
          <>
            <CircularProgress
              aria-hidden
              color="inherit"
              size={64}
              sx={{mb: 2}}
            />
            <Typography id={titleId} variant="h2">
              {translate('scanner.checking')}
            </Typography>
          </>
        )}
        <Typography
          noWrap
          sx={{
            flexShrink: 0,
            maxWidth: '100%',
            mt: 1,
            fontSize: '1.25rem',
            fontWeight: 600,
            letterSpacing: 3,
          }}>
          {formatRedemptionCode(code)}
        </Typography>
        {answer?.offer && <ScannedOffer offer={answer.offer} />}
      </Stack>
      {answer && (
        <Stack
          sx={{position: 'sticky', bottom: 0, gap: 1, py: 2.5, bgcolor: color}}>
          <Button
            autoFocus
            variant="contained"
            size="large"
            onClick={canRetry ? () => onRetry(code) : onClose}
            sx={{bgcolor: onPrimary, color}}>
            {translate(canRetry ? 'common.retry' : 'scanner.next')}
          </Button>
          {canRetry && (
            <Button color="inherit" size="large" onClick={onClose}>
              {translate('common.cancel')}
            </Button>
          )}
        </Stack>
      )}
    </Dialog>
  );
}
