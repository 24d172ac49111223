import ArrowBack from '@mui/icons-material/ArrowBack';
import {Box, IconButton, Stack, Typography} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {Link} from 'react-router-dom';
import {useMessages} from '../i18n/useMessages';
import {clampLines} from './clampLines';
import {useDocumentTitle} from './useDocumentTitle';

interface PageHeaderProps {
  title: string;
  description?: ReactNode;
  backPath?: string;
  actions?: ReactNode;
}

export function PageHeader({
  title,
  description,
  backPath,
  actions,
}: PageHeaderProps): ReactElement {
  const translate = useMessages();
  useDocumentTitle(title);

  return (
    <Stack
      direction="row"
      sx={{alignItems: 'flex-start', flexWrap: 'wrap', gap: 2, mb: 3}}>
      <Stack direction="row" sx={{flex: '1 1 320px', minWidth: 0, gap: 2}}>
        {backPath && (
          <IconButton
            component={Link}
            to={backPath}
            aria-label={translate('common.back')}
            sx={{
              width: 44,
              height: 44,
              bgcolor: 'brand.surface',
              color: 'text.primary',
            }}>
            <ArrowBack />
          </IconButton>
        )}
        <Box sx={{minWidth: 0}}>
          {/* With a lower line height, the umlauts of a hidden third line show. */}
          <Typography
            variant="h1"
            sx={{
              ...clampLines(2),
              fontSize: {xs: '1.5rem', sm: '2rem'},
              lineHeight: 1.35,
              pt: {xs: 1, sm: 0.5},
            }}>
            {title}
          </Typography>
          {description && (
            <Typography component="div" color="textSecondary">
              {description}
            </Typography>
          )}
        </Box>
      </Stack>
      {actions && (
        <Stack
          direction="row"
          sx={{alignItems: 'center', flexWrap: 'wrap', gap: 1}}>
          {actions}
        </Stack>
      )}
    </Stack>
  );
}
