import Logout from '@mui/icons-material/Logout';
import {Box, Button, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {Link} from 'react-router-dom';
import {SIGN_OUT_PATH, useStaffMember} from '../features/auth';
import {BrandSurface} from '../shared/components/BrandSurface';
import {Logo} from '../shared/components/Logo';
import {PreferenceButtons} from '../shared/components/PreferenceButtons';
import {useMessages} from '../shared/i18n/useMessages';
import {MainMenu} from './MainMenu';

export function Sidebar({onNavigate}: {onNavigate?: () => void}): ReactElement {
  const translate = useMessages();
  const {email} = useStaffMember();

  return (
    <BrandSurface
      component="aside"
      sx={{
        position: 'sticky',
        top: 0,
        display: 'flex',
        flexDirection: 'column',
        flexShrink: 0,
        width: 248,
        height: '100dvh',
      }}>
      <Box sx={{px: 2.5, pt: 2, pb: 1}}>
        <Logo />
      </Box>
      <MainMenu onNavigate={onNavigate} />
      <Box sx={{px: 1.5, pt: 1.5, pb: 0.5, bgcolor: 'brand.onPrimaryOverlay'}}>
        <Typography
          variant="caption"
          component="p"
          noWrap
          title={email}
          sx={{px: 1.5}}>
          {email}
        </Typography>
        <Stack
          direction="row"
          sx={{alignItems: 'center', justifyContent: 'space-between'}}>
          <Button
            component={Link}
            to={SIGN_OUT_PATH}
            color="inherit"
            size="small"
            startIcon={<Logout />}>
            {translate('auth.signOut')}
          </Button>
          <PreferenceButtons />
        </Stack>
      </Box>
    </BrandSurface>
  );
}
