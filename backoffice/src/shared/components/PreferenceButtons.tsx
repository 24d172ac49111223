import DarkModeOutlined from '@mui/icons-material/DarkModeOutlined';
import LightModeOutlined from '@mui/icons-material/LightModeOutlined';
import {IconButton, Stack, Tooltip} from '@mui/material';
import type {ReactElement} from 'react';
import {useStoreContext, useTheme} from 'react-admin';
import {
  LANGUAGE_STORE_KEY,
  useLanguage,
  useMessages,
} from '../i18n/useMessages';

const BUTTON_SIZE = {width: 44, height: 44};

/** Switches the language and the theme. The buttons inherit their colour. */
export function PreferenceButtons(): ReactElement {
  const translate = useMessages();
  const store = useStoreContext();
  const [themeName, setThemeName] = useTheme();
  const otherLanguage = useLanguage() === 'de' ? 'en' : 'de';
  const isDark = themeName === 'dark';

  return (
    <Stack direction="row">
      <Tooltip title={translate('common.switchLanguage')}>
        <IconButton
          color="inherit"
          lang={otherLanguage}
          onClick={() => store.setItem(LANGUAGE_STORE_KEY, otherLanguage)}
          sx={{...BUTTON_SIZE, typography: 'subtitle2'}}>
          {otherLanguage.toUpperCase()}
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
