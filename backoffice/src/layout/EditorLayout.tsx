import {Box, Button, useMediaQuery} from '@mui/material';
import {
  Suspense,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {PageSpinner} from '../shared/components/PageSpinner';
import {useMessages} from '../shared/i18n/useMessages';
import {CompactHeader} from './CompactHeader';
import {Sidebar} from './Sidebar';

export default function EditorLayout({
  children,
}: PropsWithChildren): ReactElement {
  const translate = useMessages();
  const isWide = useMediaQuery(theme => theme.breakpoints.up('md'), {
    noSsr: true,
  });
  const mainRef = useRef<HTMLElement>(null);

  return (
    <Box sx={{display: {md: 'flex'}, minHeight: '100dvh'}}>
      <Button
        variant="contained"
        onClick={() => mainRef.current?.focus()}
        sx={{
          position: 'fixed',
          top: -64,
          left: 12,
          zIndex: 'tooltip',
          '&:focus': {top: 12},
        }}>
        {translate('layout.skipToContent')}
      </Button>
      {isWide ? <Sidebar /> : <CompactHeader />}
      <Box
        component="main"
        ref={mainRef}
        tabIndex={-1}
        sx={{
          flex: 1,
          minWidth: 0,
          maxWidth: 1360,
          mx: 'auto',
          p: {xs: 2, md: 4},
          outline: 0,
        }}>
        <Suspense fallback={<PageSpinner />}>{children}</Suspense>
      </Box>
    </Box>
  );
}
