import {styled} from '@mui/material';

/** Puts fields side by side, and stacks them where they do not fit. */
export const FieldRow = styled('div')(({theme}) => ({
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fit, minmax(200px, 1fr))',
  alignItems: 'start',
  gap: theme.spacing(2.5, 2),
}));
