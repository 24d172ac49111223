import {Box, Card, Typography} from '@mui/material';
import type {ReactElement} from 'react';

interface Metric {
  label: string;
  value: string;
  caption?: string;
  color?: 'success' | 'error';
}

export function MetricTiles({metrics}: {metrics: Metric[]}): ReactElement {
  return (
    <Box sx={{display: 'flex', flexWrap: 'wrap', gap: {xs: 1.5, sm: 2.5}}}>
      {metrics.map(({label, value, caption, color}) => (
        <Card
          key={label}
          role="group"
          aria-label={label}
          sx={{flex: '1 1 136px', px: {xs: 2, sm: 3}, py: 2}}>
          <Typography variant="subtitle2" color="textSecondary">
            {label}
          </Typography>
          <Typography variant="h1" component="p" color={color}>
            {value}
          </Typography>
          {caption && (
            <Typography variant="caption" component="p" color="textSecondary">
              {caption}
            </Typography>
          )}
        </Card>
      ))}
    </Box>
  );
}
