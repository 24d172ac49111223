import GroupOutlined from '@mui/icons-material/GroupOutlined';
import NotificationsOutlined from '@mui/icons-material/NotificationsOutlined';
import SpaceDashboardOutlined from '@mui/icons-material/SpaceDashboardOutlined';
import UploadFileOutlined from '@mui/icons-material/UploadFileOutlined';
import {Box, ButtonBase, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {NavLink} from 'react-router-dom';
import {COLLECTION_ICONS} from '../shared/components/collectionIcons';
import {useMessages, type MessageKey} from '../shared/i18n/useMessages';

const PAGE_ICONS = {
  ...COLLECTION_ICONS,
  dashboard: SpaceDashboardOutlined,
  pushes: NotificationsOutlined,
  import: UploadFileOutlined,
  staff: GroupOutlined,
};

type PageName = keyof typeof PAGE_ICONS;

const MENU_GROUPS: {titleKey?: MessageKey; pageNames: PageName[]}[] = [
  {pageNames: ['dashboard', 'pushes']},
  {
    titleKey: 'layout.groups.content',
    pageNames: ['offers', 'contests', 'polls', 'trendItems'],
  },
  {
    titleKey: 'layout.groups.orientation',
    pageNames: ['jobs', 'careerTips', 'programmes'],
  },
  {
    titleKey: 'layout.groups.administration',
    pageNames: ['partners', 'cities', 'import', 'staff'],
  },
];

interface MainMenuProps {
  onNavigate?: () => void;
}

function MenuLink({
  pageName,
  onNavigate,
}: MainMenuProps & {pageName: PageName}): ReactElement {
  const translate = useMessages();
  const Icon = PAGE_ICONS[pageName];

  return (
    <ButtonBase
      component={NavLink}
      to={pageName === 'dashboard' ? '/' : `/${pageName}`}
      state={{_scrollToTop: true}}
      onClick={onNavigate}
      sx={{
        display: 'flex',
        justifyContent: 'flex-start',
        gap: 1.5,
        // On a laptop the links shrink with the window, so that all of them fit 720 pixels.
        minHeight: {xs: 44, md: 'clamp(30px, 4.4dvh, 38px)'},
        px: 1.5,
        borderRadius: '12px',
        typography: 'subtitle2',
        '&:hover': {bgcolor: 'brand.onPrimaryOverlay'},
        '&.active': {bgcolor: 'brand.onPrimary', color: 'brand.primaryStrong'},
      }}>
      <Icon fontSize="small" />
      {translate(`pages.${pageName}`)}
    </ButtonBase>
  );
}

export function MainMenu({onNavigate}: MainMenuProps): ReactElement {
  const translate = useMessages();

  return (
    <Box
      component="nav"
      aria-label={translate('layout.mainMenu')}
      sx={{flex: 1, overflowY: 'auto', px: 1.5, py: 0.5}}>
      {MENU_GROUPS.map(({titleKey, pageNames}) => (
        <Box key={pageNames[0]} sx={{mb: 1.5}}>
          {titleKey && (
            <Typography variant="caption" component="p" sx={{px: 1.5, py: 0.5}}>
              {translate(titleKey)}
            </Typography>
          )}
          {pageNames.map(pageName => (
            <MenuLink
              key={pageName}
              pageName={pageName}
              onNavigate={onNavigate}
            />
          ))}
        </Box>
      ))}
    </Box>
  );
}
