import {Box, Card, Stack, Typography} from '@mui/material';
import {useId, type ReactElement, type ReactNode} from 'react';

interface SectionCardProps {
  title: string;
  description?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function SectionCard({
  title,
  description,
  actions,
  children,
}: SectionCardProps): ReactElement {
  const titleId = useId();

  return (
    <Card
      component="section"
      aria-labelledby={titleId}
      sx={{p: {xs: 2, sm: 3}}}>
      <Stack
        direction="row"
        sx={{alignItems: 'center', flexWrap: 'wrap', gap: 1, mb: 2}}>
        <Box sx={{flex: '1 1 160px'}}>
          <Typography id={titleId} variant="h3" component="h2">
            {title}
          </Typography>
          {description && (
            <Typography variant="body2" color="textSecondary">
              {description}
            </Typography>
          )}
        </Box>
        {actions && (
          <Stack
            direction="row"
            sx={{
              alignItems: 'center',
              flexWrap: 'wrap',
              gap: 1,
              maxWidth: '100%',
            }}>
            {actions}
          </Stack>
        )}
      </Stack>
      <Stack sx={{gap: 2.5}}>{children}</Stack>
    </Card>
  );
}
