import Check from '@mui/icons-material/Check';
import DeleteOutline from '@mui/icons-material/DeleteOutline';
import {Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {useMessages} from '../../shared/i18n/useMessages';

const SECTIONS = [
  {
    titleKey: 'deletedTitle',
    itemKeys: ['account', 'entries', 'history'],
    icon: <DeleteOutline color="error" fontSize="small" />,
  },
  {
    titleKey: 'keptTitle',
    itemKeys: ['totals', 'tasks'],
    icon: <Check color="success" fontSize="small" />,
  },
] as const;

export function DeletionScope(): ReactElement {
  const translate = useMessages();

  return (
    <Stack
      sx={{gap: 2, p: 2, borderRadius: '16px', bgcolor: 'brand.background'}}>
      {SECTIONS.map(({titleKey, itemKeys, icon}) => (
        <div key={titleKey}>
          <Typography variant="subtitle2" component="h2">
            {translate(`accountDeletion.scope.${titleKey}`)}
          </Typography>
          <Stack component="ul" sx={{gap: 0.75, m: 0, mt: 1, p: 0}}>
            {itemKeys.map(itemKey => (
              <Typography
                key={itemKey}
                component="li"
                variant="body2"
                color="textSecondary"
                sx={{display: 'flex', gap: 1}}>
                {icon}
                {translate(`accountDeletion.scope.${itemKey}`)}
              </Typography>
            ))}
          </Stack>
        </div>
      ))}
    </Stack>
  );
}
