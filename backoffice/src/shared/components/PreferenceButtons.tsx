import DarkModeOutlined from '@mui/icons-material/DarkModeOutlined';
import LightModeOutlined from '@mui/icons-material/LightModeOutlined';
import {IconButton, Stack, Tooltip} from '@mui/material';
import type {ReactElement} from 'react';
import {useLocaleState, useTheme} from 'react-admin';
import {useMessages} from '../i18n/useMessages';

const BUTTON_SIZE = {width: 44, height: 44};

/** Switches the language and the theme. The buttons inherit their colour. */
export function PreferenceButtons(): ReactElement {
  const translate = useMessages();
  const [locale, setLocale] = useLocaleState();
  const [themeName, setThemeName] = useTheme();
  const otherLocale = locale === 'de' ? 'en' : 'de';
  const isDark = themeName === 'dark';

  return (
    <Stack direction="row">
      <Tooltip title={translate('common.switchLanguage')}>
        <IconButton
          color="inherit"
          lang={otherLocale}
          onClick={() => setLocale(otherLocale)}
          sx={{...BUTTON_SIZE, typography: 'subtitle2'}}>
          {otherLocale.toUpperCase()}
        </IconButton>
      </Tooltip>
      <Tooltip
        title={translate(isDark ? 'common.lightTheme' : 'common.darkTheme')}>
        <IconButton
          color="inherit"
          onClick={() => setThemeName(isDark ? 'light' : 'dark')}
          sx={BUTTON_SIZE}>
          {isDark ? (
            <LightModeOutlined fontSize="small" />
          ) : (
            <DarkModeOutlined fontSize="small" />
          )}
        </IconButton>
      </Tooltip>
    </Stack>
  );
}
