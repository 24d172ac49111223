import Logout from '@mui/icons-material/Logout';
import {Button, Card, Stack, Typography} from '@mui/material';
import {useState, type ReactElement} from 'react';
import {Link} from 'react-router-dom';
import {BrandSurface} from '../../shared/components/BrandSurface';
import {Logo} from '../../shared/components/Logo';
import {PreferenceButtons} from '../../shared/components/PreferenceButtons';
import {useDocumentTitle} from '../../shared/components/useDocumentTitle';
import {useMessages} from '../../shared/i18n/useMessages';
import {SIGN_OUT_PATH, useStaffMember} from '../auth';
import {CameraView} from './CameraView';
import {isRetryable} from './checkCode';
import {CodeForm} from './CodeForm';
import {ScanDialog} from './ScanDialog';
import {TodaysScans} from './TodaysScans';
import {useScanner} from './useScanner';

/** Centres a column of at most 480 px. */
const COLUMN_PADDING = 'max(16px, 50% - 240px)';

export default function ScannerPage(): ReactElement {
  const translate = useMessages();
  const {partnerName} = useStaffMember();
  const scanner = useScanner();
  const [typedText, setTypedText] = useState('');
  useDocumentTitle(translate('scanner.title'));

  function closeDialog(): void {
    const answer = scanner.currentScan?.answer;
    // A mistyped or unconfirmed code stays in the field.
    if (answer && answer.status !== 'unknown' && !isRetryable(answer)) {
      setTypedText('');
    }
    scanner.closeScan();
  }

  return (
    <>
      <BrandSurface component="header" sx={{px: COLUMN_PADDING, pt: 1, pb: 11}}>
        <Stack
          direction="row"
          sx={{alignItems: 'center', justifyContent: 'space-between'}}>
          <Logo />
          <PreferenceButtons />
        </Stack>
        <Typography variant="h3" component="h1" noWrap>
          {partnerName ?? translate('scanner.title')}
        </Typography>
      </BrandSurface>
      <Stack
        component="main"
        sx={{gap: 2, mt: -9.5, px: COLUMN_PADDING, pb: 3}}>
        <Card sx={{display: 'grid', gap: 2, p: 2}}>
          <CameraView onRead={scanner.submitCameraRead} />
          <CodeForm
            text={typedText}
            onChange={setTypedText}
            onSubmit={scanner.submitTypedCode}
          />
        </Card>
        <TodaysScans />
        <Button
          component={Link}
          to={SIGN_OUT_PATH}
          startIcon={<Logout />}
          sx={{alignSelf: 'center'}}>
          {translate('auth.signOut')}
        </Button>
      </Stack>
      {scanner.currentScan && (
        <ScanDialog
          {...scanner.currentScan}
          onRetry={scanner.retryScan}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
