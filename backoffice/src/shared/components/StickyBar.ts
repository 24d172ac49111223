import {Card, styled} from '@mui/material';

/** A row of actions that stays at the bottom of the viewport. */
export const StickyBar = styled(Card)(({theme}) => ({
  position: 'sticky',
  bottom: theme.spacing(2),
  zIndex: 2,
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'flex-end',
  flexWrap: 'wrap',
  gap: theme.spacing(1),
  padding: theme.spacing(1.5),
  border: `1px solid ${theme.palette.divider}`,
  boxShadow: theme.palette.brand.shadowFloating,
}));
