import NoPhotographyOutlined from '@mui/icons-material/NoPhotographyOutlined';
import {Box, Button, CircularProgress, Stack, Typography} from '@mui/material';
import {useRef, type ReactElement} from 'react';
import {Tag} from '../../shared/components/Tag';
import {useMessages} from '../../shared/i18n/useMessages';
import {useQrCamera} from './useQrCamera';

function Viewfinder(): ReactElement {
  return (
    <Box
      component="svg"
      viewBox="0 0 100 100"
      aria-hidden
      sx={{width: 'min(68%, 26dvh)', color: 'brand.secondary'}}>
      <path
        d="M2 24V12A10 10 0 0 1 12 2H24M76 2H88A10 10 0 0 1 98 12V24M98 76V88A10 10 0 0 1 88 98H76M24 98H12A10 10 0 0 1 2 88V76"
        fill="none"
        stroke="currentColor"
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </Box>
  );
}

export function CameraView({
  onRead,
}: {
  onRead: (text: string) => void;
}): ReactElement {
  const translate = useMessages();
  const videoRef = useRef<HTMLVideoElement>(null);
  const {status, restartCamera} = useQrCamera(videoRef, onRead);
  const isActive = status === 'active';
  const isStopped = !isActive && status !== 'starting';
  const statusText = translate(`scanner.camera.${status}`);

  return (
    <Box
      sx={{
        position: 'relative',
        overflow: 'hidden',
        borderRadius: '12px',
        bgcolor: 'brand.surfaceMuted',
      }}>
      <Box
        component="video"
        ref={videoRef}
        muted
        playsInline
        aria-label={translate('scanner.camera.label')}
        sx={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          opacity: isActive ? 1 : 0,
        }}
      />
      <Stack
        role="status"
        sx={{
          position: 'relative',
          alignItems: 'center',
          justifyContent: 'center',
          gap: 2,
          minHeight: isStopped ? 0 : 'min(340px, 42dvh)',
          p: 2.5,
          textAlign: 'center',
        }}>
        {isActive && <Viewfinder />}
        {status === 'starting' && <CircularProgress aria-hidden />}
        {isStopped && <NoPhotographyOutlined color="action" fontSize="large" />}
        {isActive ? (
          <Tag tone="inverse">{statusText}</Tag>
        ) : (
          <Typography color="textSecondary">{statusText}</Typography>
        )}
        {isStopped && (
          <Button onClick={restartCamera} sx={{my: -1}}>
            {translate('scanner.camera.restart')}
          </Button>
        )}
      </Stack>
    </Box>
  );
}
