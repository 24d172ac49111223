import {styled} from '@mui/material';

/** A list whose items are rows with a line between them. */
export const DividedList = styled('ul')(({theme}) => ({
  margin: theme.spacing(-1.5, 0),
  padding: 0,
  '& > li': {
    display: 'flex',
    alignItems: 'center',
    gap: theme.spacing(1, 2),
    padding: theme.spacing(1.5, 0),
  },
  '& > li + li': {borderTop: `1px solid ${theme.palette.divider}`},
}));
