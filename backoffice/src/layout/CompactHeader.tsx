import MenuIcon from '@mui/icons-material/Menu';
import {Drawer, IconButton} from '@mui/material';
import {useState, type ReactElement} from 'react';
import {BrandSurface} from '../shared/components/BrandSurface';
import {Logo} from '../shared/components/Logo';
import {useMessages} from '../shared/i18n/useMessages';
import {Sidebar} from './Sidebar';

/** Replaces the sidebar on narrow screens and opens it as a drawer. */
export function CompactHeader(): ReactElement {
  const translate = useMessages();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <BrandSurface
      component="header"
      sx={{display: 'flex', alignItems: 'center', gap: 0.5, p: 1}}>
      <IconButton
        color="inherit"
        size="large"
        aria-label={translate('layout.openMenu')}
        onClick={() => setIsMenuOpen(true)}>
        <MenuIcon />
      </IconButton>
      <Logo />
      <Drawer
        open={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        slotProps={{paper: {'aria-label': translate('layout.mainMenu')}}}>
        <Sidebar onNavigate={() => setIsMenuOpen(false)} />
      </Drawer>
    </BrandSurface>
  );
}
