import {Box, Card, Stack, Typography} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {BrandSurface} from './BrandSurface';
import {Logo} from './Logo';
import {PreferenceButtons} from './PreferenceButtons';
import {useDocumentTitle} from './useDocumentTitle';

/** Cuts the ticket's zigzag into the bottom edge. */
const ZIGZAG_MASK =
  'conic-gradient(from -45deg at bottom, transparent, currentColor 1deg 89deg, transparent 90deg) top / 20px calc(100% + 1px)';

interface PublicPageProps {
  title: string;
  description?: string;
  children?: ReactNode;
}

/** The frame of the pages that need no sign-in: a ticket on the striped brand surface. */
export function PublicPage({
  title,
  description,
  children,
}: PublicPageProps): ReactElement {
  useDocumentTitle(title);

  return (
    <BrandSurface
      sx={{display: 'grid', placeItems: 'center', minHeight: '100dvh', p: 2.5}}>
      <Box sx={{width: '100%', maxWidth: 440, pb: 6}}>
        <Stack
          component="header"
          direction="row"
          sx={{alignItems: 'center', justifyContent: 'space-between', mb: 2}}>
          <Logo />
          <PreferenceButtons />
        </Stack>
        <Card
          component="main"
          sx={{
            px: {xs: 2.5, sm: 4},
            pt: 3.5,
            pb: 5,
            borderRadius: '28px 28px 0 0',
            mask: ZIGZAG_MASK,
          }}>
          <Typography variant="h2" component="h1">
            {title}
          </Typography>
          {description && (
            <Typography color="textSecondary">{description}</Typography>
          )}
          <Stack sx={{gap: 2.5, mt: 3}}>{children}</Stack>
        </Card>
      </Box>
    </BrandSurface>
  );
}
