import {Box, Link, Typography} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {Link as RouterLink} from 'react-router-dom';
import {clampLines} from './clampLines';

interface RowTextProps {
  title: string;
  caption?: ReactNode;
  /** Makes the title a link. */
  path?: string;
}

/** The title and caption of a list row. It takes the row's remaining width. */
export function RowText({title, caption, path}: RowTextProps): ReactElement {
  return (
    <Box sx={{flex: '1 1 180px', minWidth: 0}}>
      <Typography variant="subtitle1" sx={clampLines(2)}>
        {path ? (
          <Link
            component={RouterLink}
            to={path}
            state={{_scrollToTop: true}}
            color="inherit">
            {title}
          </Link>
        ) : (
          title
        )}
      </Typography>
      {caption && (
        <Typography
          variant="caption"
          component="p"
          color="textSecondary"
          sx={clampLines(2)}>
          {caption}
        </Typography>
      )}
    </Box>
  );
}
